import type { ReactElement } from 'react';
import { OverlayHost } from './OverlayHost';
import { Sheet, type SheetProps } from './Sheet';

export function Dialog({ visible, ...props }: SheetProps & { visible: boolean }): ReactElement | null {
  return visible ? <Sheet {...props} above={<OverlayHost />} /> : null;
}
