import { formatAmount, type Status } from '@scholarship/domain';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OwnStatusBadge } from '@/components/application/OwnStatusBadge';
import { timeLeft } from '@/components/foundation/periodWording';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useFoundationText } from '@/i18n/foundations';
import { useLanguage } from '@/i18n/language';
import type { Listing } from './directory';

interface Props {
  listing: Listing;
  status?: Status;
  now: number;
  onOpen: (id: string) => void;
}

export const FoundationRow = memo(function FoundationRow({ listing, status, now, onOpen }: Props): ReactElement {
  const t = useFoundationText();
  const language = useLanguage();
  const { foundation, period, state, matches } = listing;
  const amount = period && t('perMonth', { amount: formatAmount(period.monthlyAmount, language) });
  return (
    <Row
      testID="foundation-row"
      title={foundation.name}
      detail={period?.type === 'continuation' ? `${amount} · ${t('renewalOnly')}` : (amount ?? t('noOpenPeriod'))}
      left={<Avatar name={foundation.name} uri={foundation.logoUrl} />}
      onPress={() => onOpen(foundation.id)}
    >
      {(period || status) && (
        <View style={styles.badges}>
          {state === 'open' && <Badge label={t('openBadge')} tone="success" />}
          {period && (
            <Text variant="caption" bold color={matches.closingSoon ? 'warning' : 'secondary'}>
              {timeLeft(period, now, language)}
            </Text>
          )}
          {status && <OwnStatusBadge status={status} />}
        </View>
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
    marginTop: space.xs,
  },
});
