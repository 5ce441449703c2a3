import { useEffect, useId, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, sizes, space } from '@/constants/theme';
import { useCommonText } from '@/i18n/common';
import { Button } from './Button';
import { useOverlays } from './overlays';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** Draws `confirm()` and `toast()`. A modal covers everything outside it, so each Dialog has a host too. */
export function OverlayHost(): ReactElement | null {
  const t = useCommonText();
  const id = useId();
  const insets = useSafeAreaInsets();
  const { question, toast, hosts } = useOverlays();
  const topmost = hosts.at(-1) === id;

  useEffect(() => {
    useOverlays.setState((state) => ({ hosts: [...state.hosts, id] }));
    return () => useOverlays.setState((state) => ({ hosts: state.hosts.filter((host) => host !== id) }));
  }, [id]);

  useEffect(() => {
    if (!toast || !topmost) return;
    const timer = setTimeout(() => useOverlays.setState({ toast: null }), toast.until - Date.now());
    return () => clearTimeout(timer);
  }, [toast, topmost]);

  if (!topmost) return null;
  return (
    <>
      {toast && (
        <View style={[styles.shelf, { bottom: insets.bottom + 88 }]}>
          <View role="alert" style={[styles.toast, toast.tone && styles.failed]}>
            <Text variant="label" color="white">
              {toast.message}
            </Text>
          </View>
        </View>
      )}
      {question && (
        <Sheet
          // iOS can strand a modal that opens or closes while another does, as one often does right after an answer.
          inPlace={Platform.OS === 'ios'}
          textOnly
          testID="confirm"
          title={question.title}
          onClose={() => question.answer(false)}
          footer={
            <>
              <Button
                label={question.confirmLabel}
                variant={question.danger ? 'danger' : 'primary'}
                onPress={() => question.answer(true)}
              />
              <Button
                label={question.cancelLabel ?? t('cancel')}
                variant="secondary"
                onPress={() => question.answer(false)}
              />
            </>
          }
        >
          {question.message ? <Text color="secondary">{question.message}</Text> : null}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  shelf: { position: 'absolute', left: space.gutter, right: space.gutter, alignItems: 'center', pointerEvents: 'none' },
  toast: {
    maxWidth: sizes.narrow,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    // Sets it apart from an ink button underneath.
    borderWidth: 2,
    borderColor: colors.page,
    backgroundColor: colors.ink,
  },
  failed: { backgroundColor: colors.danger },
});
