import { StatusBar } from 'expo-status-bar';
import { useEffect, useRef, useState, type ComponentType, type ReactElement } from 'react';
import { ActivityIndicator, Modal, Platform, StyleSheet } from 'react-native';
import { colors } from '@/constants/theme';
import { useDocumentText } from '@/i18n/documents';
import { FullScreen, orientations } from '../FullScreen';
import type { CaptureProps } from './Capture';
import { CameraTrouble } from './CameraTrouble';

interface Props extends CaptureProps {
  visible: boolean;
  title: string;
  onClose: () => void;
}

function LazyCapture(props: CaptureProps): ReactElement {
  const t = useDocumentText();
  const [loaded, setLoaded] = useState<{ Capture: ComponentType<CaptureProps> } | 'failed'>();
  useEffect(() => {
    import('./Capture').then(setLoaded, () => setLoaded('failed'));
  }, []);
  if (loaded === 'failed') return <CameraTrouble message={t('noConnection')} onChooseFile={props.onChooseFile} />;
  if (!loaded) return <ActivityIndicator aria-label={t('camera')} color={colors.white} style={styles.waiting} />;
  return <loaded.Capture {...props} />;
}

export function CameraModal({ visible, title, onPhoto, onChooseFile, onClose }: Props): ReactElement {
  const afterDismissal = useRef<() => void>(undefined);

  function chooseFile(): void {
    onClose();
    // iOS drops a picker that is presented while this modal is still leaving.
    if (Platform.OS === 'ios') afterDismissal.current = onChooseFile;
    else onChooseFile();
  }

  function dismissed(): void {
    afterDismissal.current?.();
    afterDismissal.current = undefined;
  }

  function photoTaken(uri: string): void {
    onClose();
    onPhoto(uri);
  }

  return (
    <Modal
      visible={visible}
      animationType="fade"
      supportedOrientations={orientations}
      aria-label={title}
      onRequestClose={onClose}
      onDismiss={dismissed}
    >
      <StatusBar style="light" />
      <FullScreen title={title} dark onClose={onClose}>
        {visible && <LazyCapture onPhoto={photoTaken} onChooseFile={chooseFile} />}
      </FullScreen>
    </Modal>
  );
}

const styles = StyleSheet.create({ waiting: { flex: 1 } });
