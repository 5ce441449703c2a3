import { limits, type Interview, type InterviewReply as Reply } from '@scholarship/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useOnline } from '@/hooks/useOnline';
import { useCommonText } from '@/i18n/common';
import { useInterviewText } from '@/i18n/interview';
import { api } from '@/services/api';
import { invalidate } from '@/stores/cache';

export function InterviewReply({ interview }: { interview: Interview }): ReactElement {
  const t = useInterviewText();
  const common = useCommonText();
  const online = useOnline();
  // The interview as it stood when the dialog opened, so that a move meanwhile is not declined unseen.
  const [declining, setDeclining] = useState<Interview | null>(null);
  const [reason, setReason] = useState('');
  const { applicationId: id, reply, replyReason } = interview;

  const send = useAction(async (answer: Reply) => {
    const body = {
      reply: answer,
      reason: answer === 'declined' ? reason : '',
      sequence: (declining ?? interview).sequence,
    };
    // A refusal may mean that the interview moved, so the screen is refreshed either way.
    await api
      .replyToInterview({ params: { id }, body })
      .finally(() => invalidate('getApplication', 'listApplications'));
    setDeclining(null);
  });
  const reasonProblem = send.problems.reason;
  const failure = send.error && !reasonProblem && <Banner tone="danger" message={send.error.message} />;

  return (
    <View style={styles.reply}>
      {reply === 'attending' && <Banner tone="success" message={t('attending')} />}
      {reply === 'declined' && <Banner tone="warning" title={t('declined')} message={replyReason} />}
      {!reply && <Text variant="rowTitle">{t('question')}</Text>}
      {!declining && failure}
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
            onPress={() => setDeclining(interview)}
            style={styles.choice}
          />
        )}
      </View>
      {!online && <Text variant="caption">{common('noConnection')}</Text>}
      <Dialog
        visible={declining !== null}
        title={t('declineTitle')}
        onClose={() => setDeclining(null)}
        footer={<Button label={t('send')} busy={send.busy} onPress={() => send.run('declined')} />}
      >
        <Field
          multiline
          label={t('reason')}
          hint={t('reasonHint')}
          error={reasonProblem}
          maxLength={limits.longText}
          value={reason}
          onChangeText={setReason}
        />
        {failure}
      </Dialog>
    </View>
  );
}

const styles = StyleSheet.create({
  reply: { gap: space.sm },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  choice: { flexGrow: 1 },
});
