import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { sizes, space } from '@/constants/theme';
import { useDocumentText } from '@/i18n/documents';
import { CameraButton } from './CameraButton';

interface Props {
  message: string;
  onChooseFile: () => void;
  onOpenSettings?: () => void;
}

export function CameraTrouble({ message, onChooseFile, onOpenSettings }: Props): ReactElement {
  const t = useDocumentText();
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <Icon name="camera-outline" size={48} color="line" />
      <Text color="white" center role="alert" style={styles.column}>
        {message}
      </Text>
      <View style={styles.column}>
        <CameraButton label={t('chooseFile')} icon="attach-outline" main onPress={onChooseFile} />
        {onOpenSettings && <CameraButton label={t('openSettings')} icon="settings-outline" onPress={onOpenSettings} />}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.xl, padding: space.xxl },
  column: { width: '100%', maxWidth: sizes.narrow, gap: space.md },
});
