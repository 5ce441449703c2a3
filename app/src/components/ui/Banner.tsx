import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, tones, type ColorName, type Tone } from '@/constants/theme';
import { useAnnouncement } from './announce';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useLargeText } from './useLargeText';

const marks: Record<Tone, { name: IconName; color: ColorName }> = {
  neutral: { name: 'information-circle-outline', color: 'secondary' },
  teal: { name: 'information-circle-outline', color: 'tealText' },
  info: { name: 'information-circle-outline', color: 'info' },
  success: { name: 'checkmark-circle-outline', color: 'success' },
  warning: { name: 'warning-outline', color: 'warning' },
  danger: { name: 'alert-circle-outline', color: 'danger' },
};

interface BannerProps {
  message?: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
  children?: ReactNode;
}

export function Banner({ message, title, tone = 'info', icon, action, children }: BannerProps): ReactElement {
  const large = useLargeText();
  // These two tones tell how something went. The others are part of the page.
  const outcome = tone === 'danger' || tone === 'success';
  useAnnouncement(outcome && [title, message].filter(Boolean).join('. '));
  return (
    <View
      role={outcome ? 'alert' : 'status'}
      style={[styles.banner, large && styles.stacked, { backgroundColor: tones[tone].tint }]}
    >
      <Icon name={icon ?? marks[tone].name} color={marks[tone].color} />
      <View style={styles.text}>
        {title ? (
          <Text variant="label" bold color={marks[tone].color}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="detail" color="ink">
            {message}
          </Text>
        ) : null}
        {children}
        {action && <Button {...action} variant="secondary" compact style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: 10, padding: space.md, borderRadius: radius.field },
  stacked: { flexDirection: 'column', gap: space.xs },
  text: { flexGrow: 1, flexShrink: 1, gap: 2 },
  action: { marginTop: 6 },
});
