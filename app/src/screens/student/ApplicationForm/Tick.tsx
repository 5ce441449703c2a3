import type { Wording } from '@scholarship/domain';
import type { ReactElement } from 'react';
import { Checkbox } from '@/components/ui/Checkbox';
import { useLanguage } from '@/i18n/language';
import { useAnswer, useFormScope } from './context';
import { Spot } from './Spot';

interface TickProps {
  field: 'enrollmentConfirmed' | 'consentAccepted' | 'declarationAccepted';
  label: string;
  /** Said while the box is empty and its step is flagged. */
  reminder: Wording;
}

export function Tick({ field, label, reminder }: TickProps): ReactElement {
  const language = useLanguage();
  const { flagged } = useFormScope();
  const [checked = false, setChecked] = useAnswer(field);
  return (
    <Spot field={field}>
      <Checkbox
        label={label}
        checked={checked}
        onChange={setChecked}
        error={flagged && !checked ? reminder[language] : undefined}
      />
    </Spot>
  );
}
