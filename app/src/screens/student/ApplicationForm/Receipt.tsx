import { formatInstant, isOutsideIstanbul, type Application } from '@scholarship/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { Icon } from '@/components/ui/Icon';
import { Landing } from '@/components/ui/Landing';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useFormText } from '@/i18n/form';
import { useLanguage } from '@/i18n/language';
import { Point } from './Point';

interface ReceiptProps {
  application: Application;
  foundationName: string | undefined;
  onView: () => void;
  onDone: () => void;
}

export function Receipt({ application, foundationName, onView, onDone }: ReceiptProps): ReactElement {
  const t = useFormText();
  const language = useLanguage();
  const at = application.submittedAt ?? application.updatedAt;
  const time = formatInstant(at, language);
  return (
    <Screen footer={<Button label={t('toDashboard')} onPress={onDone} />}>
      <Landing label={t('submitted')} style={styles.head}>
        <Icon name="checkmark-circle" size={72} color="teal" />
        <Text variant="title" center>
          {t('submitted')}
        </Text>
        <Text color="secondary" center>
          {foundationName}
        </Text>
      </Landing>
      <Card>
        <Fact label={t('reference')} value={application.reference ?? ''} />
        <Fact label={t('submittedAt')} value={isOutsideIstanbul(at) ? t('istanbulTime', { time }) : time} />
        <Button variant="secondary" label={t('viewApplication')} onPress={onView} />
      </Card>
      {application.status === 'submitted' && (
        <Section title={t('whatNext')}>
          <Point icon="search-outline" text={t('nextReview')} />
          <Point icon="calendar-outline" text={t('nextInterview')} />
          <Point icon="notifications-outline" text={t('nextDecision')} />
        </Section>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ head: { alignItems: 'center', gap: space.sm, paddingVertical: space.xl } });
