import { canMove, pathTo, type ApplicationDetail } from '@scholarship/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useLargeText } from '@/components/ui/useLargeText';
import { space } from '@/constants/theme';
import { useWide } from '@/hooks/useWide';
import { useReviewText } from '@/i18n/review';
import { api } from '@/services/api';
import { useStaffAction } from '../editing/useStaffAction';
import type { Decision } from './DecisionDialog';

export function Moves({
  application: { id, status },
  onChoose,
}: {
  application: ApplicationDetail;
  onChoose: (to: Decision | 'interview') => void;
}): ReactElement {
  const t = useReviewText();
  const wide = useWide();
  const large = useLargeText();
  const start = useStaffAction(async () => {
    await api.changeStatus({ params: { id }, body: { from: status, to: 'under_review' } });
    return t('reviewStarted');
  });
  const unread = canMove(status, 'under_review', 'staff');
  const look = { compact: true, style: !wide && styles.share };

  return (
    <View style={styles.moves}>
      {unread && !large && (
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
