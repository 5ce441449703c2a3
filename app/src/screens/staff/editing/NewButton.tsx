import type { ReactElement } from 'react';
import { Button, type Action } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useWide } from '@/hooks/useWide';

export function NewButton(action: Action): ReactElement {
  return useWide() ? <Button {...action} icon="add" compact /> : <IconButton {...action} icon="add" variant="filled" />;
}
