import { upperCase } from '@scholarship/domain';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '@/constants/theme';
import { Text } from './Text';

export function Avatar({ name, uri, size = 48 }: { name: string; uri?: string | null; size?: number }): ReactElement {
  const [failedUri, setFailedUri] = useState<string>();
  const [initial = ''] = name.trim();
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      {uri && uri !== failedUri ? (
        <Image
          source={{ uri }}
          accessibilityLabel={name}
          contentFit="contain"
          recyclingKey={uri}
          onError={() => setFailedUri(uri)}
          style={styles.logo}
        />
      ) : (
        <Text bold allowFontScaling={false} style={{ fontSize: size * 0.4, lineHeight: size * 0.55 }}>
          {upperCase(initial, 'tr')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.teal,
  },
  logo: { position: 'absolute', inset: -1, backgroundColor: colors.pressed },
});
