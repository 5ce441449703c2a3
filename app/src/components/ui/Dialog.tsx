import { useEffect, type ReactElement } from 'react';
import { OverlayHost } from './OverlayHost';
import { useOverlays } from './overlays';
import { Sheet, type SheetProps } from './Sheet';

export function Dialog({ visible, ...props }: SheetProps & { visible: boolean }): ReactElement | null {
  // The last action's toast would cover the fields.
  useEffect(() => {
    if (visible) useOverlays.setState({ toast: null });
  }, [visible]);
  return visible ? <Sheet {...props} above={<OverlayHost />} /> : null;
}
