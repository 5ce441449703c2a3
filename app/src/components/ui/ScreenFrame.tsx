import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, space } from '@/constants/theme';
import { useOnline } from '@/hooks/useOnline';
import { useCommonText } from '@/i18n/common';
import { useAnnouncement } from './announce';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useStaffLook } from './StaffLook';
import { Text } from './Text';
import { useLargeText } from './useLargeText';

const widths = { narrow: sizes.narrow, column: sizes.column, wide: sizes.content };

export interface FrameProps {
  title?: string;
  subtitle?: string;
  /** `true` goes back, or home when a link opened this screen first. */
  back?: boolean | (() => void);
  action?: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  width?: keyof typeof widths;
  children?: ReactNode;
}

export function useColumn(width: FrameProps['width']): ViewStyle {
  const staff = useStaffLook();
  return { width: '100%', alignSelf: 'center', maxWidth: widths[width ?? (staff ? 'wide' : 'column')] };
}

export function ScreenFrame({
  title,
  subtitle,
  back,
  action,
  header,
  footer,
  width,
  children,
}: FrameProps): ReactElement {
  const t = useCommonText();
  const online = useOnline();
  const insets = useSafeAreaInsets();
  const navigation = use(NavigationContext);
  const aboveTabs = use(BottomTabBarHeightContext) !== undefined;
  const column = useColumn(width);
  const large = useLargeText();

  useAnnouncement(!online && t('offline'));
  useEffect(() => {
    if (title) navigation?.setOptions({ title });
  }, [navigation, title]);

  function goBack(): void {
    if (typeof back === 'function') back();
    else if (navigation?.canGoBack()) navigation.goBack();
    else
      navigation?.reset({
        index: 0,
        routes: navigation
          .getState()
          .routeNames.slice(0, 1)
          .map((name) => ({ name })),
      });
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View
        style={[
          styles.page,
          {
            paddingTop: insets.top,
            paddingLeft: insets.left,
            paddingRight: insets.right,
            paddingBottom: aboveTabs ? 0 : insets.bottom,
          },
        ]}
      >
        {/* A browser announces a change only inside a region that was already there. */}
        <View role="status">
          {!online && (
            <View style={styles.offline}>
              <Icon name="cloud-offline-outline" size={16} color="warning" />
              <Text variant="caption" bold color="warning">
                {t('offline')}
              </Text>
            </View>
          )}
        </View>
        {title || back || action ? (
          <View style={[column, styles.bar, back ? styles.barWithBack : large && styles.barThatWraps]}>
            {back ? <IconButton icon="arrow-back" label={t('back')} onPress={goBack} /> : null}
            <View style={[styles.titles, large && !back && styles.roomyTitles]}>
              {title ? (
                <Text variant="title" numberOfLines={2} style={Boolean(back) && styles.innerTitle}>
                  {title}
                </Text>
              ) : null}
              {subtitle ? (
                <Text variant="detail" numberOfLines={3} maxFontSizeMultiplier={1.3}>
                  {subtitle}
                </Text>
              ) : null}
            </View>
            {action ? <View style={styles.actions}>{action}</View> : null}
          </View>
        ) : null}
        {header ? <View style={[column, styles.header]}>{header}</View> : null}
        {children}
        {footer ? (
          <View style={styles.footerRule}>
            <View style={[column, styles.footer]}>{footer}</View>
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  offline: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: 6,
    backgroundColor: colors.warningTint,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 60,
    paddingHorizontal: space.gutter,
    paddingTop: space.xl,
    paddingBottom: space.md,
  },
  barWithBack: { gap: space.xs, paddingLeft: space.sm, paddingTop: space.md },
  barThatWraps: { flexWrap: 'wrap', paddingTop: space.md },
  titles: { flex: 1 },
  roomyTitles: { minWidth: 200 },
  innerTitle: { fontSize: 18, lineHeight: 24 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  header: { gap: space.sm, paddingHorizontal: space.gutter, paddingBottom: space.sm },
  footerRule: { borderTopWidth: 1, borderTopColor: colors.hairline },
  footer: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.md },
});
