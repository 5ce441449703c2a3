import { docTypeName, documentPlace, neededDocTypes, problemLabel, reviewStep, type Period } from '@scholarship/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWaitingUploads } from '@/components/documents/useWaitingUploads';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useOnline } from '@/hooks/useOnline';
import { useCommonText } from '@/i18n/common';
import { useFormText } from '@/i18n/form';
import { useLanguage } from '@/i18n/language';
import { invalidate } from '@/stores/cache';
import { drafts, useDraftValues } from '@/stores/drafts';
import { useSendingUploads } from '@/stores/uploads';
import type { Attachments } from './attachments';
import type { Place } from './context';
import { problemsOf } from './problems';
import { Spot } from './Spot';
import { StepButtons } from './StepButtons';

export const submitSpot = 'submit';

interface Reason extends Place {
  key: string;
  title: string;
  detail: string;
  /** It will go away by itself. */
  passing?: boolean;
}

/** Why Submit is disabled. A file that has not arrived is a reason too, or a second page would be left behind unseen. */
function useReasons(period: Period, { applicationId, documents, attachedDocTypes }: Attachments): Reason[] {
  const t = useFormText();
  const language = useLanguage();
  const values = useDraftValues(period.id, (all) => all);
  const waiting = useWaitingUploads(applicationId, documents);
  const sending = useSendingUploads(applicationId);
  const problems = problemsOf(values, period, [...attachedDocTypes, ...waiting.map((upload) => upload.docType)]);
  return [
    ...problems.map((problem) => ({
      ...problem,
      key: problem.field,
      title: problemLabel(problem, language),
      detail: problem.text[language],
    })),
    ...waiting
      .filter((upload) => neededDocTypes(period).includes(upload.docType))
      .map((upload) => {
        const passing = sending.includes(upload);
        const detail = t(passing ? 'uploading' : 'notUploaded', { name: upload.file.name });
        return {
          ...documentPlace(period, upload.docType),
          key: upload.id,
          title: docTypeName(upload.docType, language),
          detail,
          passing,
        };
      }),
  ].sort((a, b) => a.step - b.step);
}

interface SubmissionProps {
  period: Period;
  attachments: Attachments;
  onBack: () => void;
  onProblem: (place: Place) => void;
}

export function Submission({ period, attachments, onBack, onProblem }: SubmissionProps): ReactElement {
  const t = useFormText();
  const common = useCommonText();
  const online = useOnline();
  const reasons = useReasons(period, attachments);
  const submit = useAction(() => drafts().submit(period.id), {
    onError() {
      // A refusal means that the server knows something newer, such as a moved deadline or an added document type.
      invalidate('getApplication');
      onProblem({ step: reviewStep, field: submitSpot });
    },
  });
  const failure = submit.error?.offline ? t('submitUnanswered') : submit.error?.message;

  return (
    <Spot field={submitSpot} style={styles.submission}>
      {reasons.length > 0 && (
        <Section title={t('beforeSubmit')}>
          <View>
            {reasons.map((reason) => (
              <Row
                key={reason.key}
                left={
                  reason.passing ? (
                    <Icon name="cloud-upload-outline" color="secondary" />
                  ) : (
                    <Icon name="alert-circle-outline" color="danger" />
                  )
                }
                title={reason.title}
                detail={reason.detail}
                onPress={() => onProblem(reason)}
              />
            ))}
          </View>
        </Section>
      )}
      {failure ? <Banner tone="danger" message={failure} /> : null}
      {!online && !failure && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          title={common('noConnection')}
          message={t('submitOffline')}
        />
      )}
      <StepButtons onBack={onBack}>
        <Button
          label={t('submit')}
          busy={submit.busy}
          disabled={reasons.length > 0 || !online}
          onPress={() => void submit.run()}
        />
      </StepButtons>
      <Text variant="caption" center>
        {t('submitFinal')}
      </Text>
    </Spot>
  );
}

const styles = StyleSheet.create({ submission: { gap: space.lg } });
