import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, sizes, space } from '@/constants/theme';
import { useCommonText } from '@/i18n/common';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useReducedMotion } from './useReducedMotion';

export interface SheetProps {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  wide?: boolean;
  children?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  testID?: string;
}

interface Layering {
  above?: ReactNode;
  /** Covers its parent instead of opening a modal. */
  inPlace?: boolean;
  /** For content with no control in it, which a keyboard could otherwise not scroll. */
  textOnly?: boolean;
}

/** The frame that dialogs and confirmations share: it rises from a phone's lower edge and floats on larger screens. */
export function Sheet({
  title,
  onClose,
  footer,
  wide,
  children,
  scrollRef,
  testID,
  above,
  inPlace,
  textOnly,
}: SheetProps & Layering): ReactElement {
  const t = useCommonText();
  const insets = useSafeAreaInsets();
  const still = useReducedMotion();
  const floating = useWindowDimensions().width >= 600;
  const sheet = (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <View style={[styles.stage, { paddingTop: insets.top + space.xxl }, floating && styles.centred]}>
        {/* Not a Pressable, which would take a browser's focus when the dialog opens. */}
        <View onStartShouldSetResponder={() => true} onResponderRelease={onClose} style={StyleSheet.absoluteFill} />
        <View
          testID={testID}
          style={[styles.sheet, floating ? [styles.floating, wide && styles.wide] : { paddingBottom: insets.bottom }]}
        >
          <View style={styles.head}>
            <Text variant="heading" maxFontSizeMultiplier={1.5} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" color="secondary" label={t('close')} onPress={onClose} />
          </View>
          {children ? (
            <ScrollView
              ref={scrollRef}
              tabIndex={textOnly ? 0 : undefined}
              keyboardShouldPersistTaps="handled"
              style={styles.scroller}
              contentContainerStyle={styles.body}
            >
              {children}
            </ScrollView>
          ) : null}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </View>
    </KeyboardAvoidingView>
  );

  if (inPlace)
    return (
      <View aria-modal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
        {sheet}
      </View>
    );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={still ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      {sheet}
      {above}
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  stage: { flex: 1, justifyContent: 'flex-end' },
  centred: { alignItems: 'center', justifyContent: 'center', paddingBottom: space.xxl, paddingHorizontal: space.xxl },
  sheet: {
    flexShrink: 1,
    width: '100%',
    overflow: 'hidden',
    backgroundColor: colors.page,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  floating: {
    maxWidth: 480,
    borderRadius: radius.dialog,
    borderTopLeftRadius: radius.dialog,
    borderTopRightRadius: radius.dialog,
  },
  wide: { maxWidth: sizes.column },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.gutter,
    paddingRight: space.sm,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
  title: { flex: 1, paddingVertical: space.sm },
  scroller: { flexGrow: 0 },
  body: { gap: space.lg, paddingHorizontal: space.gutter, paddingTop: space.xs, paddingBottom: space.xl },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
});
