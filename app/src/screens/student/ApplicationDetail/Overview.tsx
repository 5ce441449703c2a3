import { useNavigation } from '@react-navigation/native';
import { formatInstant } from '@scholarship/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StatusBadge } from '@/components/application/StatusBadge';
import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useApplicationText } from '@/i18n/applications';
import { useLanguage } from '@/i18n/language';
import type { KnownApplication } from './fresher';

export function Overview({ application }: { application: KnownApplication }): ReactElement {
  const t = useApplicationText();
  const language = useLanguage();
  const navigation = useNavigation();
  const { foundation, period, status, reference, submittedAt } = application;
  return (
    <View style={styles.overview}>
      <Row
        title={foundation.name}
        detail={period.title}
        left={<Avatar name={foundation.name} uri={foundation.logoUrl} />}
        onPress={() => navigation.navigate('Foundation', { id: foundation.id })}
      />
      <View style={styles.status} testID="application-status">
        <StatusBadge status={status} />
        {reference && (
          <Text variant="caption" selectable>
            {t('reference', { reference })}
          </Text>
        )}
      </View>
      <View>
        <Text role="status" aria-live="polite">
          {t(status)}
        </Text>
        {submittedAt && (
          <Text variant="caption">{t('submittedOn', { day: formatInstant(submittedAt, language) })}</Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: space.md },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
