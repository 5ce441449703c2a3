import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/components/ui/announce';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { sizes, space } from '@/constants/theme';
import { useDocumentText } from '@/i18n/documents';
import { CameraButton } from './CameraButton';

interface Props {
  message: string;
  onChooseFile: () => void;
  /** A way to the camera, where there is one. */
  children?: ReactNode;
}

export function CameraTrouble({ message, onChooseFile, children }: Props): ReactElement {
  const t = useDocumentText();
  useAnnouncement(message);
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <Icon name="camera-outline" size={48} color="line" />
      <Text color="white" center role="alert" style={styles.column}>
        {message}
      </Text>
      <View style={styles.column}>
        {children}
        <CameraButton label={t('chooseFile')} icon="attach-outline" main={!children} onPress={onChooseFile} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.xl, padding: space.xxl },
  column: { width: '100%', maxWidth: sizes.narrow, gap: space.md },
});
