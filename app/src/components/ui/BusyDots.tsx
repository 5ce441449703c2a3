import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Easing, Platform, StyleSheet, View } from 'react-native';
import { colors, type ColorName } from '@/constants/theme';
import { useReducedMotion } from './useReducedMotion';

export function BusyDots({ color }: { color: ColorName }): ReactElement {
  const [phase] = useState(() => new Animated.Value(0));
  const still = useReducedMotion();
  useEffect(() => {
    if (still) return undefined;
    const loop = Animated.loop(
      Animated.timing(phase, {
        toValue: 1,
        duration: 900,
        easing: Easing.linear,
        useNativeDriver: Platform.OS !== 'web',
      }),
    );
    loop.start();
    return () => loop.stop();
  }, [phase, still]);

  return (
    <View style={styles.dots}>
      {[0.25, 0.45, 0.65].map((peak) => {
        const translateY = phase.interpolate({
          inputRange: [peak - 0.2, peak, peak + 0.2],
          outputRange: [0, -5, 0],
          extrapolate: 'clamp',
        });
        return (
          <Animated.View
            key={peak}
            style={[styles.dot, { backgroundColor: colors[color], transform: [{ translateY }] }]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
  },
  dot: { width: 6, height: 6, borderRadius: 3 },
});
