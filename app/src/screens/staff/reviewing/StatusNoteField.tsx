import type { ReactElement } from 'react';
import { Field, type FieldProps } from '@/components/ui/Field';
import { useReviewText } from '@/i18n/review';

/** The note that goes to the student with a change of status. */
export function StatusNoteField(props: Pick<FieldProps, 'value' | 'error' | 'onChangeText'>): ReactElement {
  const t = useReviewText();
  return <Field {...props} label={t('staffNote')} hint={t('statusNoteHint')} optional multiline />;
}
