import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { Form } from '@/hooks/useForm';
import { useCommonText } from '@/i18n/common';
import { FormFailure } from './FormFailure';

interface Props {
  title: string;
  submitLabel?: string;
  danger?: boolean;
  disabled?: boolean;
  wide?: boolean;
  form: Pick<Form<string>, 'submit' | 'busy' | 'message' | 'dirty'>;
  onClose: () => void;
  children: ReactNode;
}

/** A failure stands beside the button, because the field at fault may be scrolled out of sight. */
export function FormDialog({ submitLabel, danger, disabled, form, onClose, ...dialog }: Props): ReactElement {
  const t = useCommonText();
  const guard = useDiscardGuard(form.dirty);
  return (
    <Dialog
      {...dialog}
      visible
      onClose={() => guard(onClose)}
      footer={
        <>
          <FormFailure message={form.message} />
          <Button
            label={submitLabel ?? t('save')}
            variant={danger ? 'danger' : 'primary'}
            disabled={disabled}
            busy={form.busy}
            onPress={form.submit}
          />
        </>
      }
    />
  );
}
