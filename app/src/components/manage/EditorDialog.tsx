import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import type { Action } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { SaveFailure } from './SaveFailure';

interface EditorDialogProps {
  title: string;
  saveLabel: string;
  save: Action<[], void>;
  dirty: boolean;
  onClose: () => void;
  wide?: boolean;
  children: ReactNode;
}

export function EditorDialog({ saveLabel, save, dirty, onClose, ...props }: EditorDialogProps): ReactElement {
  const guard = useDiscardGuard(dirty);
  return (
    <Dialog
      {...props}
      visible
      onClose={() => guard(onClose)}
      footer={
        <>
          <SaveFailure error={save.error} />
          <Button label={saveLabel} busy={save.busy} onPress={save.run} />
        </>
      }
    />
  );
}
