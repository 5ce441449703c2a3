import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

/** In a browser, a tab that is not shown stays behind the others, where the keyboard would still reach it. */
export function TabScene({ children }: { children: ReactNode }): ReactElement {
  const focused = useIsFocused();
  return <View style={[styles.scene, !focused && Platform.OS === 'web' && styles.hidden]}>{children}</View>;
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  hidden: { visibility: 'hidden' } as ViewStyle,
});
