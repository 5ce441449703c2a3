import {
  compareHints,
  fieldLabels,
  findProblems,
  messages,
  problemLabel,
  type FormProblem,
  type LegalTexts,
  type Period,
} from '@scholarship/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useOnline } from '@/hooks/useOnline';
import { useCommonText } from '@/i18n/common';
import { useFormText } from '@/i18n/form';
import { useLanguage } from '@/i18n/language';
import { serverNow } from '@/services/clock';
import { invalidate } from '@/stores/cache';
import { drafts, useDraftValues } from '@/stores/drafts';
import { useUploading } from '@/stores/uploads';
import { DraftSummary } from './DraftSummary';
import type { Attachments } from './Slots';
import { StepButtons } from './StepButtons';
import { Tick } from './Tick';

interface ReviewStepProps {
  period: Period;
  attachments: Attachments;
  legal: LegalTexts | undefined;
  onBack: () => void;
  onChange: (step: number) => void;
  onProblem: (problem: FormProblem) => void;
}

function Consents({ legal }: { legal: LegalTexts | undefined }): ReactElement {
  const t = useFormText();
  const language = useLanguage();
  if (!legal) return <Banner tone="warning" message={t('textsOffline')} />;
  return (
    <>
      <Card title={fieldLabels.consentAccepted[language]}>
        <Text variant="detail">{legal.consentText}</Text>
        <Tick field="consentAccepted" label={t('consentTick')} reminder={messages.consent} />
      </Card>
      <Card title={fieldLabels.declarationAccepted[language]}>
        <Text variant="detail">{legal.declarationText}</Text>
        <Tick field="declarationAccepted" label={t('declarationTick')} reminder={messages.declaration} />
      </Card>
    </>
  );
}

export function ReviewStep({ period, attachments, legal, onBack, onChange, onProblem }: ReviewStepProps): ReactElement {
  const t = useFormText();
  const common = useCommonText();
  const language = useLanguage();
  const online = useOnline();
  const uploading = useUploading(attachments.applicationId);
  const values = useDraftValues(period.id, (all) => all);
  const problems = findProblems(values, period, attachments.attachedDocTypes, serverNow());
  const unmet = compareHints(period.hints, values).filter((hint) => hint.met === false);
  // A refusal means that the server knows something newer, such as a moved deadline or an added document type.
  const submit = useAction(() =>
    drafts()
      .submit(period.id)
      .finally(() => invalidate('getApplication')),
  );

  return (
    <>
      <DraftSummary period={period} attachments={attachments} onChange={onChange} />
      {unmet.length > 0 && <Banner message={t('hintsUnmet', { kinds: unmet.map(({ kind }) => t(kind)).join(', ') })} />}
      <Consents legal={legal} />
      {problems.length > 0 && (
        <Section title={t('beforeSubmit')}>
          <View>
            {problems.map((problem) => (
              <Row
                key={problem.field}
                left={<Icon name="alert-circle-outline" color="danger" />}
                title={problemLabel(problem, language)}
                detail={problem.text[language]}
                onPress={() => onProblem(problem)}
              />
            ))}
          </View>
        </Section>
      )}
      {!online && <Banner tone="warning" icon="cloud-offline-outline" message={common('noConnection')} />}
      {uploading && <Banner message={t('uploading')} />}
      {online && submit.error && <Banner tone="danger" message={submit.error.message} />}
      <StepButtons onBack={onBack}>
        <Button
          label={t('submit')}
          busy={submit.busy}
          disabled={problems.length > 0 || !online || uploading}
          onPress={() => void submit.run()}
        />
      </StepButtons>
      <Text variant="caption" color="secondary" center>
        {t('submitFinal')}
      </Text>
    </>
  );
}
