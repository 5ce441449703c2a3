import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { moveFocus } from '@/components/ui/moveFocus';
import { useFormScope } from './context';

interface SpotProps {
  field: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A place in a step that the student can be sent to. */
export function Spot({ field, style, children }: SpotProps): ReactElement {
  const { target, reveal } = useFormScope();
  const view = useRef<View>(null);
  useEffect(() => {
    if (target.field !== field || !view.current) return;
    reveal(view.current, target.animated ?? false);
    moveFocus(view.current);
  }, [target, field, reveal]);
  return (
    <View ref={view} collapsable={false} style={style}>
      {children}
    </View>
  );
}
