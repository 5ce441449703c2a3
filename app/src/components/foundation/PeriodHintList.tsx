import {
  compareHints,
  formatAmount,
  formatGpa,
  optionLabel,
  type FormValues,
  type HintResult,
  type Language,
  type PeriodHints,
} from '@scholarship/domain';
import type { ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import { useFoundationText } from '@/i18n/foundations';
import { useLanguage } from '@/i18n/language';
import { IconLine, IconList } from './IconList';

function inWords(hint: HintResult, language: Language): { asked: string; yours: string | null } {
  if (hint.kind === 'classYear') {
    const label = (year: string): string => optionLabel('answers.classYear', year, language);
    return { asked: hint.asked.map(label).join(', '), yours: hint.yours && label(hint.yours) };
  }
  const format = hint.kind === 'gpa' ? formatGpa : formatAmount;
  return { asked: format(hint.asked, language), yours: hint.yours === null ? null : format(hint.yours, language) };
}

export function PeriodHintList({ hints, answers }: { hints: PeriodHints; answers: FormValues }): ReactElement | null {
  const t = useFoundationText();
  const language = useLanguage();
  const results = compareHints(hints, answers);
  if (results.length === 0) return null;
  return (
    <IconList title={t('hints')}>
      {results.map((result) => {
        const { asked, yours } = inWords(result, language);
        const hint = t(result.kind, { asked });
        return yours === null ? (
          <IconLine key={result.kind} icon="information-circle-outline" text={hint} />
        ) : (
          <IconLine
            key={result.kind}
            icon={result.met ? 'checkmark-circle' : 'alert-circle'}
            color={result.met ? 'success' : 'warning'}
            text={t('yours', { hint, yours })}
          />
        );
      })}
      {results.some((result) => result.met === false) && <Text variant="detail">{t('hintsNeverBlock')}</Text>}
    </IconList>
  );
}
