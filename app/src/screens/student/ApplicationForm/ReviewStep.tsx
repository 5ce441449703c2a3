import { compareHints, fieldLabels, messages, type LegalTexts, type Period } from '@scholarship/domain';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFormText } from '@/i18n/form';
import { useLanguage } from '@/i18n/language';
import { useDraftValues } from '@/stores/drafts';
import type { Attachments } from './attachments';
import type { Place } from './context';
import { DraftSummary } from './DraftSummary';
import { Submission } from './Submission';
import { Tick } from './Tick';

interface ReviewStepProps {
  period: Period;
  attachments: Attachments;
  legal: LegalTexts | undefined;
  onBack: () => void;
  onChange: (place: Place) => void;
  onProblem: (place: Place) => void;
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
  const values = useDraftValues(period.id, (all) => all);
  const unmet = compareHints(period.hints, values).filter((hint) => hint.met === false);
  return (
    <>
      <DraftSummary period={period} values={values} attachments={attachments} onChange={onChange} />
      {unmet.length > 0 && <Banner message={t('hintsUnmet', { kinds: unmet.map(({ kind }) => t(kind)).join(', ') })} />}
      <Consents legal={legal} />
      <Submission period={period} attachments={attachments} onBack={onBack} onProblem={onProblem} />
    </>
  );
}
