import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useFormScope } from './context';

/** A place in a step that a problem can lead to. */
export function Spot({ field, children }: { field: string; children: ReactNode }): ReactElement {
  const { target, reveal } = useFormScope();
  const view = useRef<View>(null);
  useEffect(() => {
    if (target?.field === field && view.current) reveal(view.current);
  }, [target, field, reveal]);
  return (
    <View ref={view} collapsable={false}>
      {children}
    </View>
  );
}
