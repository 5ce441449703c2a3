import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { moveFocus } from './moveFocus';

interface LandingProps {
  label: string;
  /** Takes the focus at first, and again whenever this changes to anything but false. */
  visit?: object | false;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Where the focus goes when the page changes under it, so that the change is spoken and Tab starts from the top. */
export function Landing({ label, visit, style, children }: LandingProps): ReactElement {
  const view = useRef<View>(null);
  useEffect(() => {
    if (visit !== false && view.current) moveFocus(view.current);
  }, [visit]);
  return (
    <View ref={view} accessible role="group" aria-label={label} tabIndex={-1} style={[styles.landing, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ landing: { outlineStyle: 'solid', outlineWidth: 0 } });
