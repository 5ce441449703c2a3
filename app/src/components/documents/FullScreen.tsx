import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ModalProps } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { colors, space } from '@/constants/theme';
import { useDocumentText } from '@/i18n/documents';

interface Props {
  title: string;
  dark?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** On an iPhone a Modal is upright only, unless it is told otherwise. */
export const orientations: ModalProps['supportedOrientations'] = ['portrait', 'landscape'];

/** The inside of a full-screen Modal, which is a window of its own and so measures its own safe area. */
export function FullScreen({ title, dark, onClose, children }: Props): ReactElement {
  const t = useDocumentText();
  const ink = dark ? 'white' : 'ink';
  return (
    <SafeAreaProvider>
      <SafeAreaView style={[styles.page, dark && styles.dark]}>
        <View style={styles.bar}>
          <IconButton icon="close" label={t('close')} color={ink} onPress={onClose} />
          <Text variant="rowTitle" role="heading" color={ink} numberOfLines={2} style={styles.title}>
            {title}
          </Text>
        </View>
        {children}
      </SafeAreaView>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  dark: { backgroundColor: colors.black },
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.sm },
  title: { flex: 1 },
});
