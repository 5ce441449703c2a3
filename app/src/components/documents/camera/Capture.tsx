import { Camera, CameraView } from 'expo-camera';
import { useEffect, useState, type ReactElement } from 'react';
import { AppState, Linking, Platform } from 'react-native';
import { useDocumentText } from '@/i18n/documents';
import type { Photo } from '@/services/files/localFile';
import { CameraTrouble } from './CameraTrouble';
import { PhotoEditor } from './PhotoEditor';
import { Viewfinder } from './Viewfinder';

export interface CaptureProps {
  onPhoto: (uri: string) => void;
  onChooseFile: () => void;
}

/** Asks once, and looks again when the student comes back from Settings. Undefined until answered. */
function useCameraAllowed(): boolean | undefined {
  const [allowed, setAllowed] = useState<boolean>();
  useEffect(() => {
    void Camera.requestCameraPermissionsAsync().then(({ granted }) => setAllowed(granted));
    const subscription = AppState.addEventListener('change', async (state) => {
      if (state === 'active' && (await Camera.getCameraPermissionsAsync()).granted) setAllowed(true);
    });
    return () => subscription.remove();
  }, []);
  return allowed;
}

export function Capture({ onPhoto, onChooseFile }: CaptureProps): ReactElement {
  const t = useDocumentText();
  const allowed = useCameraAllowed();
  const [broken, setBroken] = useState(false);
  const [photo, setPhoto] = useState<Photo>();

  useEffect(() => {
    // A browser answers "denied" also when there is no camera, or the page is not on HTTPS.
    if (Platform.OS === 'web') void CameraView.isAvailableAsync().then((available) => available || setBroken(true));
  }, []);

  if (photo) return <PhotoEditor taken={photo} onRetake={() => setPhoto(undefined)} onDone={onPhoto} />;
  if (broken) return <CameraTrouble message={t('cameraFailed')} onChooseFile={onChooseFile} />;
  if (allowed) return <Viewfinder onTaken={setPhoto} onBroken={() => setBroken(true)} />;
  if (allowed === undefined) return <CameraTrouble message={t('cameraAsking')} onChooseFile={onChooseFile} />;
  return Platform.OS === 'web' ? (
    <CameraTrouble message={t('cameraDeniedBrowser')} onChooseFile={onChooseFile} />
  ) : (
    <CameraTrouble
      message={t('cameraDenied')}
      onChooseFile={onChooseFile}
      onOpenSettings={() => Linking.openSettings()}
    />
  );
}
