import type { ReactElement, ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import type { Action } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useAgendaText } from '@/i18n/agenda';

interface FormDialogProps {
  title: string;
  dirty: boolean;
  action: Action<[], void>;
  submit: Pick<ButtonProps, 'label' | 'variant' | 'disabled'>;
  onClose: () => void;
  wide?: boolean;
  children: ReactNode;
}

export function Failure({ error }: Pick<Action<[], void>, 'error'>): ReactElement | null {
  const t = useAgendaText();
  return error ? <Banner tone="danger" message={error.problems.length ? t('checkFields') : error.message} /> : null;
}

export function FormDialog({ dirty, action, submit, onClose, ...dialog }: FormDialogProps): ReactElement {
  const guard = useDiscardGuard(dirty);
  return (
    <Dialog
      {...dialog}
      visible
      onClose={() => guard(onClose)}
      footer={
        <>
          <Failure error={action.error} />
          <Button {...submit} busy={action.busy} onPress={() => void action.run()} />
        </>
      }
    />
  );
}
