import {
  daysLeft,
  formatAmount,
  formatDay,
  formatNumber,
  isClosingSoon,
  neededDocTypes,
  periodState,
  statusLabels,
  submittedStatuses,
  type PeriodWithCounts,
  type SubmittedStatus,
} from '@scholarship/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLargeText } from '@/components/ui/useLargeText';
import { colors, radius, space } from '@/constants/theme';
import { useWide } from '@/hooks/useWide';
import { useCommonText } from '@/i18n/common';
import { useLanguage } from '@/i18n/language';
import { useManageText } from '@/i18n/manage';
import { api } from '@/services/api';
import { useRemoval } from '../editing/useStaffAction';

interface PeriodSummaryProps {
  period: PeriodWithCounts;
  now: number;
  onEdit: () => void;
  onExtend: () => void;
  onCopy: () => void;
  onOpen: (status: SubmittedStatus) => void;
}

const stateTones = { open: 'success', upcoming: 'info', closed: 'neutral' } as const;

export function PeriodSummary({ period, now, onEdit, onExtend, onCopy, onOpen }: PeriodSummaryProps): ReactElement {
  const t = useManageText();
  const common = useCommonText();
  const language = useLanguage();
  const wide = useWide();
  const large = useLargeText();
  const state = periodState(period, now);
  const left = daysLeft(period, now);
  const received = submittedStatuses.some((status) => period.counts[status] > 0);

  const removal = useRemoval({
    question: {
      title: t('deletePeriodTitle'),
      message: t('deletePeriodMessage', { title: period.title }),
      confirmLabel: common('delete'),
    },
    remove: () => api.deletePeriod({ params: { id: period.id } }),
    done: t('periodDeleted'),
  });

  return (
    <Card testID="period">
      <View style={styles.facts}>
        <Text variant="heading">{period.title}</Text>
        <View style={styles.badges}>
          <Badge label={t(state)} tone={stateTones[state]} />
          {state === 'open' && (
            <Badge
              label={left ? t('daysLeft', { count: left }) : t('lastDay')}
              tone={isClosingSoon(period, now) ? 'warning' : 'neutral'}
            />
          )}
          {period.type === 'continuation' && <Badge label={t('continuation')} tone="teal" />}
        </View>
        <Text variant="detail">{`${formatDay(period.opensAt, language)} – ${formatDay(period.closesAt, language)}`}</Text>
        <Text variant="detail">
          {`${t('terms', { amount: formatAmount(period.monthlyAmount, language), count: period.paymentMonths })} · ${t('documentCount', { count: neededDocTypes(period).length })}`}
        </Text>
      </View>

      {received ? (
        <View style={styles.counts}>
          {submittedStatuses.map((status) => (
            <Touchable
              key={status}
              onPress={() => onOpen(status)}
              style={[styles.count, wide && styles.countInLine, large && styles.countAlone]}
            >
              <Text variant="rowTitle" color={period.counts[status] ? 'ink' : 'secondary'}>
                {formatNumber(period.counts[status], language)}
              </Text>
              <Text variant="caption">{statusLabels[status][language]}</Text>
            </Touchable>
          ))}
        </View>
      ) : (
        <Text variant="detail">{t('noApplications')}</Text>
      )}

      <ButtonRow>
        <Button compact variant="secondary" label={common('edit')} style={styles.button} onPress={onEdit} />
        <Button compact variant="secondary" label={t('extend')} style={styles.button} onPress={onExtend} />
        <View style={styles.trailing}>
          <IconButton icon="copy-outline" color="secondary" label={t('copy')} onPress={onCopy} />
          {!received && (
            <IconButton icon="trash-outline" color="danger" label={common('delete')} onPress={removal.run} />
          )}
        </View>
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: { gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginVertical: 6 },
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  count: {
    flexGrow: 1,
    flexBasis: '30%',
    minWidth: 76,
    paddingVertical: space.sm,
    paddingHorizontal: 6,
    borderRadius: radius.control,
    backgroundColor: colors.pressed,
  },
  countAlone: { flexBasis: '100%' },
  countInLine: { flexBasis: '15%', paddingHorizontal: space.md },
  button: { paddingHorizontal: 10 },
  trailing: { flexDirection: 'row', marginLeft: 'auto' },
});
