import {
  addMonths,
  docTypeName,
  docTypeSource,
  formatAmount,
  formatDay,
  formatMonth,
  isClosingSoon,
  neededDocTypes,
  periodState,
  type FormValues,
  type Period,
  type Status,
} from '@scholarship/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OwnStatusBadge } from '@/components/application/OwnStatusBadge';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useFoundationText } from '@/i18n/foundations';
import { useLanguage } from '@/i18n/language';
import { IconLine, IconList } from './IconList';
import { PeriodHintList } from './PeriodHintList';
import { describeDeadline, timeLeft } from './periodWording';

const periodTones = { open: 'success', upcoming: 'info', closed: 'neutral' } as const;

interface Props {
  period: Period;
  now: number;
  answers: FormValues;
  status?: Status;
  action?: ReactNode;
}

export function PeriodCard({ period, now, answers, status, action }: Props): ReactElement {
  const t = useFoundationText();
  const language = useLanguage();
  const state = periodState(period, now);
  const documents = neededDocTypes(period);
  const paymentSpan = t('paymentSpan', {
    count: period.paymentMonths,
    first: formatMonth(period.firstPaymentMonth, language),
    last: formatMonth(addMonths(period.firstPaymentMonth, period.paymentMonths - 1), language),
  });
  return (
    <Card title={period.title} testID={`period-${period.id}`}>
      <View style={styles.badges}>
        <Badge label={t(`${state}Badge`)} tone={periodTones[state]} />
        {state === 'open' && (
          <Badge label={timeLeft(period, now, language)} tone={isClosingSoon(period, now) ? 'warning' : 'neutral'} />
        )}
        {period.type === 'continuation' && <Badge label={t('renewalOnly')} tone="teal" />}
        {status && <OwnStatusBadge status={status} />}
      </View>
      {state !== 'closed' && (
        <>
          <View>
            <Text variant="amount">
              {formatAmount(period.monthlyAmount, language)} <Text variant="detail">{t('monthly')}</Text>
            </Text>
            <Text variant="detail">{paymentSpan}</Text>
          </View>
          <Fact label={t('opens')} value={formatDay(period.opensAt, language)} />
          <Fact label={t('deadline')} value={describeDeadline(period, now, language)} />
        </>
      )}
      {action}
      {state !== 'closed' && (
        <>
          <PeriodHintList hints={period.hints} answers={answers} />
          <IconList title={t('documents')}>
            {documents.length === 0 && <Text variant="detail">{t('noDocuments')}</Text>}
            {documents.map((docType) => (
              <IconLine
                key={docType}
                icon="document-text-outline"
                text={docTypeName(docType, language)}
                detail={docTypeSource(docType, language)}
              />
            ))}
          </IconList>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
