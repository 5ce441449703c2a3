import { canMove, formatAmount, pathTo, type ApplicationDetail } from '@scholarship/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { toast } from '@/components/ui/overlays';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useWide } from '@/hooks/useWide';
import { useLanguage } from '@/i18n/language';
import { useReviewText } from '@/i18n/review';
import { api } from '@/services/api';
import { FormDialog } from '../reviewing/FormDialog';
import { useStaffAction } from '../reviewing/useStaffAction';

export type Decision = 'approved' | 'rejected';

export function DecisionDialog({
  application,
  to,
  onClose,
}: {
  application: ApplicationDetail;
  to: Decision;
  onClose: () => void;
}): ReactElement {
  const t = useReviewText();
  const language = useLanguage();
  const { id, answers, period, status } = application;
  // The status that the reviewer saw, even if the screen behind reloads.
  const [from] = useState(status);
  const [note, setNote] = useState('');
  const decide = useStaffAction(async () => {
    await api.changeStatus({ params: { id }, body: { from, to, note } });
    onClose();
    toast(t(`done_${to}`));
  });
  return (
    <FormDialog
      title={t(`ask_${to}`, { name: answers.fullName })}
      dirty={note !== ''}
      action={decide}
      submit={{
        ...(to === 'approved' ? { label: t('approve') } : { label: t('reject'), variant: 'danger' }),
        disabled: decide.error?.status === 409,
      }}
      onClose={onClose}
    >
      <Banner
        tone="warning"
        title={t('final')}
        message={
          to === 'approved'
            ? t('scheduleFollows', { amount: formatAmount(period.monthlyAmount, language), n: period.paymentMonths })
            : undefined
        }
      />
      <Field
        label={t('staffNote')}
        hint={t('staffNoteHint')}
        optional
        multiline
        value={note}
        error={decide.problems.note}
        onChangeText={setNote}
      />
    </FormDialog>
  );
}

export function Moves({
  application: { id, status },
  onChoose,
}: {
  application: ApplicationDetail;
  onChoose: (to: Decision | 'interview') => void;
}): ReactElement {
  const t = useReviewText();
  const wide = useWide();
  const start = useStaffAction(async () => {
    await api.changeStatus({ params: { id }, body: { from: status, to: 'under_review' } });
    toast(t('reviewStarted'));
  }, 'toast');
  const unread = canMove(status, 'under_review', 'staff');
  const look = { compact: true, style: !wide && styles.share };

  return (
    <View style={styles.moves}>
      {unread && (
        <Text variant="caption" style={wide ? styles.hint : styles.hintAbove}>
          {t('endsWithdrawal')}
        </Text>
      )}
      {canMove(status, 'rejected', 'staff') && (
        <Button {...look} label={t('reject')} variant="secondary" onPress={() => onChoose('rejected')} />
      )}
      {pathTo(status, 'interview', 'staff') && (
        <Button
          {...look}
          label={t(wide || unread ? 'invite' : 'inviteShort')}
          variant="secondary"
          onPress={() => onChoose('interview')}
        />
      )}
      {canMove(status, 'approved', 'staff') && (
        <Button {...look} label={t('approve')} onPress={() => onChoose('approved')} />
      )}
      {unread && <Button {...look} label={t('startReview')} busy={start.busy} onPress={start.run} />}
    </View>
  );
}

const styles = StyleSheet.create({
  moves: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm },
  share: { flexGrow: 1 },
  hint: { flex: 1, alignSelf: 'center' },
  hintAbove: { width: '100%' },
});
