import { limits, type Interview, type InterviewReply as Reply } from '@scholarship/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Field } from '@/components/ui/Field';
import { toast } from '@/components/ui/overlays';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useOnline } from '@/hooks/useOnline';
import { useCommonText } from '@/i18n/common';
import { useInterviewText } from '@/i18n/interview';
import { api } from '@/services/api';
import { invalidate, readCached, setCached } from '@/stores/cache';

/** Shows the saved reply without waiting for a second request. */
function showInterview(interview: Interview): void {
  const input = { params: { id: interview.applicationId } };
  const detail = readCached('getApplication', input);
  if (detail) setCached('getApplication', input, { ...detail, interview });
}

export function InterviewReply({ interview }: { interview: Interview }): ReactElement {
  const t = useInterviewText();
  const common = useCommonText();
  const online = useOnline();
  const { applicationId: id, reply, replyReason, sequence } = interview;
  // The dialog belongs to one version of the interview, so a move closes it and the new time is not declined unseen.
  const [declinedSequence, setDeclinedSequence] = useState<number>();
  const declining = declinedSequence === sequence;
  const [reason, setReason] = useState('');

  const send = useAction(
    async (answer: Reply) => {
      const body = { reply: answer, reason: answer === 'declined' ? reason : '', sequence };
      try {
        showInterview(await api.replyToInterview({ params: { id }, body }));
        setDeclinedSequence(undefined);
      } finally {
        // After a failure too: the interview may have moved, or only the reply was lost.
        invalidate('getApplication', 'listApplications');
      }
    },
    { onError: ({ message, problems }) => problems.length === 0 && toast(message, 'danger') },
  );

  return (
    <View style={styles.reply}>
      {reply === 'attending' && <Banner tone="success" message={t('attending')} />}
      {reply === 'declined' && <Banner tone="warning" title={t('declined')} message={replyReason} />}
      {!reply && <Text variant="rowTitle">{t('question')}</Text>}
      <View style={styles.choices}>
        {reply !== 'attending' && (
          <Button
            label={t('attend')}
            variant={reply ? 'secondary' : 'primary'}
            busy={send.busy && !declining}
            disabled={!online}
            onPress={() => send.run('attending')}
            style={styles.choice}
          />
        )}
        {reply !== 'declined' && (
          <Button
            label={t('decline')}
            variant="secondary"
            disabled={!online}
            onPress={() => setDeclinedSequence(sequence)}
            style={styles.choice}
          />
        )}
      </View>
      {!online && <Text variant="caption">{common('noConnection')}</Text>}
      <Dialog
        visible={declining}
        title={t('declineTitle')}
        onClose={() => setDeclinedSequence(undefined)}
        footer={<Button label={t('send')} busy={send.busy} onPress={() => send.run('declined')} />}
      >
        <Field
          multiline
          label={t('reason')}
          hint={t('reasonHint')}
          error={send.problems.reason}
          maxLength={limits.longText}
          value={reason}
          onChangeText={setReason}
        />
      </Dialog>
    </View>
  );
}

const styles = StyleSheet.create({
  reply: { gap: space.sm },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  choice: { flexGrow: 1 },
});
