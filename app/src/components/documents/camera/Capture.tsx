import { Camera, CameraView } from 'expo-camera';
import { useEffect, useState, type ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { useDocumentText } from '@/i18n/documents';
import type { Photo } from '@/services/files/localFile';
import { onForeground } from '@/services/foreground';
import { CameraButton } from './CameraButton';
import { CameraTrouble } from './CameraTrouble';
import { PhotoEditor } from './PhotoEditor';
import { Viewfinder } from './Viewfinder';

export interface CaptureProps {
  onPhoto: (uri: string) => void;
  onChooseFile: () => void;
}

type Access = 'waiting' | 'unasked' | 'allowed' | 'denied';

const ask = async (): Promise<Access> =>
  (await Camera.requestCameraPermissionsAsync()).granted ? 'allowed' : 'denied';

/** Android's prompt cannot carry our reason, so there it waits until the student has read ours. */
async function firstAccess(): Promise<Access> {
  if (Platform.OS !== 'android') return ask();
  const { granted, canAskAgain } = await Camera.getCameraPermissionsAsync();
  return granted ? 'allowed' : canAskAgain ? 'unasked' : 'denied';
}

/** Looks again when the student comes back from Settings. */
function useCameraAccess(): [Access, () => void] {
  const [access, setAccess] = useState<Access>('waiting');
  useEffect(() => {
    void firstAccess().then(setAccess);
    return onForeground(async () => {
      if ((await Camera.getCameraPermissionsAsync()).granted) setAccess('allowed');
    });
  }, []);
  return [access, () => void ask().then(setAccess)];
}

export function Capture({ onPhoto, onChooseFile }: CaptureProps): ReactElement {
  const t = useDocumentText();
  const [access, askForAccess] = useCameraAccess();
  const [broken, setBroken] = useState(false);
  const [photo, setPhoto] = useState<Photo>();

  useEffect(() => {
    // A browser answers "denied" also when there is no camera, or the page is not on HTTPS.
    if (Platform.OS === 'web') void CameraView.isAvailableAsync().then((available) => available || setBroken(true));
  }, []);

  if (photo) return <PhotoEditor taken={photo} onRetake={() => setPhoto(undefined)} onDone={onPhoto} />;
  if (broken) return <CameraTrouble message={t('cameraFailed')} onChooseFile={onChooseFile} />;
  if (access === 'allowed') return <Viewfinder onTaken={setPhoto} onBroken={() => setBroken(true)} />;
  if (access !== 'denied') {
    return (
      <CameraTrouble message={t('cameraAsking')} onChooseFile={onChooseFile}>
        {access === 'unasked' && (
          <CameraButton label={t('allowCamera')} icon="camera-outline" main onPress={askForAccess} />
        )}
      </CameraTrouble>
    );
  }
  if (Platform.OS === 'web') return <CameraTrouble message={t('cameraDeniedBrowser')} onChooseFile={onChooseFile} />;
  return (
    <CameraTrouble message={t('cameraDenied')} onChooseFile={onChooseFile}>
      <CameraButton label={t('openSettings')} icon="settings-outline" main onPress={() => Linking.openSettings()} />
    </CameraTrouble>
  );
}
