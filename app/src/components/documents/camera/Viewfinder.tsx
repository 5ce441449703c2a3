import { CameraView } from 'expo-camera';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radius, space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useDocumentText } from '@/i18n/documents';
import { discardFile } from '@/services/files/disk';
import { rotatePhoto } from '@/services/files/images';
import type { Photo } from '@/services/files/localFile';
import { CameraHint } from './CameraHint';
import { tuneCamera } from './tuneCamera';

interface Props {
  onTaken: (photo: Photo) => void;
  onBroken: () => void;
}

export function Viewfinder({ onTaken, onBroken }: Props): ReactElement {
  const t = useDocumentText();
  const camera = useRef<CameraView>(null);
  const preview = useRef<View>(null);
  const [ready, setReady] = useState(false);
  const [torch, setTorch] = useState(false);
  const shoot = useAction(async () => {
    const { uri } = await camera.current!.takePictureAsync({ imageType: 'jpg', quality: 0.95 });
    // The camera may report the size before EXIF rotation; the crop needs the size that the manipulator sees.
    const upright = await rotatePhoto(uri, 0);
    discardFile(uri);
    onTaken(upright);
  });
  async function started(): Promise<void> {
    if (preview.current) await tuneCamera(preview.current).catch(console.warn);
    setReady(true);
  }

  const disabled = !ready || shoot.busy;

  return (
    <>
      <View ref={preview} style={styles.preview}>
        <CameraView
          ref={camera}
          style={styles.preview}
          facing="back"
          enableTorch={torch}
          onCameraReady={started}
          onMountError={onBroken}
        />
        <View style={styles.frame} />
      </View>
      <CameraHint hint={t('cameraHint')} failed={Boolean(shoot.error)} />
      <View style={styles.controls}>
        <View style={styles.side} />
        <Touchable
          feedback="dim"
          aria-label={t('takePhoto')}
          disabled={disabled}
          onPress={() => shoot.run()}
          style={[styles.shutter, disabled && styles.dimmed]}
        >
          <View style={styles.shutterFace} />
        </Touchable>
        <Touchable
          feedback="dim"
          role="switch"
          aria-label={t('torch')}
          aria-checked={torch}
          onPress={() => setTorch(!torch)}
          style={[styles.side, torch && styles.lit]}
        >
          <Icon name={torch ? 'flashlight' : 'flashlight-outline'} size={24} color={torch ? 'ink' : 'white'} />
        </Touchable>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1 },
  frame: {
    position: 'absolute',
    inset: space.gutter,
    borderWidth: 2,
    borderColor: colors.white,
    borderRadius: radius.dialog,
    pointerEvents: 'none',
  },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 44, paddingBottom: space.xl },
  side: { width: 52, height: 52, borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
  lit: { backgroundColor: colors.white },
  shutter: { width: 76, height: 76, padding: 4, borderWidth: 3, borderColor: colors.white, borderRadius: radius.pill },
  shutterFace: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.white },
  dimmed: { opacity: 0.5 },
});
