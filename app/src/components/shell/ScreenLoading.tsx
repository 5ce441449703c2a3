import { useNavigationState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { Spinner } from '@/components/ui/Spinner';

export function ScreenLoading(): ReactElement {
  const pushed = useNavigationState(({ type, index }) => type === 'stack' && index > 0);
  return (
    <ScreenFrame back={pushed}>
      <Spinner />
    </ScreenFrame>
  );
}
