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
  form: Pick<Form<string>, 'submit' | 'busy' | 'message' | 'dirty'>;
  onClose: () => void;
  children: ReactNode;
}

export function FormDialog({ title, submitLabel, form, onClose, children }: Props): ReactElement {
  const t = useCommonText();
  const guard = useDiscardGuard(form.dirty);
  return (
    <Dialog
      visible
      title={title}
      onClose={() => guard(onClose)}
      footer={<Button label={submitLabel ?? t('save')} busy={form.busy} onPress={form.submit} />}
    >
      {children}
      <FormFailure message={form.message} />
    </Dialog>
  );
}
