import { Image } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLargeText } from '@/components/ui/useLargeText';
import { sizes, space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useDocumentText } from '@/i18n/documents';
import { discardFile } from '@/services/files/disk';
import { fitWithin, rotatePhoto, toJpeg } from '@/services/files/images';
import type { Photo, Size } from '@/services/files/localFile';
import { CameraButton } from './CameraButton';
import { CameraHint } from './CameraHint';
import { regionOf, turnCrop, wholePhoto } from './crop';
import { CropFrame } from './CropFrame';

interface Props {
  taken: Photo;
  onRetake: () => void;
  onDone: (uri: string) => void;
}

export function PhotoEditor({ taken, onRetake, onDone }: Props): ReactElement {
  const t = useDocumentText();
  const [photo, setPhoto] = useState(taken);
  const [crop, setCrop] = useState(wholePhoto);
  const [room, setRoom] = useState<Size>();
  useEffect(() => () => discardFile(photo.uri), [photo]);

  const edit = useAction(async (step: 'rotate' | 'finish') => {
    if (step === 'finish') return onDone((await toJpeg(photo.uri, regionOf(crop, photo))).uri);
    setPhoto(await rotatePhoto(photo.uri, 90));
    setCrop(turnCrop(crop));
  });
  const large = useLargeText();
  // Handles reach half a touch target past the photo, and Android ignores touches outside their parent.
  const shown = room && fitWithin(photo, { width: room.width - sizes.touch, height: room.height - sizes.touch });

  return (
    <>
      <View style={styles.room} testID="crop-area" onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
        {shown && (
          <View style={styles.stage}>
            <Image source={{ uri: photo.uri }} cachePolicy="none" accessibilityLabel="" style={shown} />
            <CropFrame crop={crop} size={shown} onChange={setCrop} />
          </View>
        )}
      </View>
      <CameraHint hint={t('cropHint')} failed={Boolean(edit.error)} />
      <View style={styles.controls}>
        <View style={styles.tools}>
          <CameraButton
            label={t('retake')}
            icon="camera-outline"
            iconOnly={large}
            disabled={edit.busy}
            onPress={onRetake}
          />
          <CameraButton
            label={t('rotate')}
            icon="refresh"
            iconOnly={large}
            disabled={edit.busy}
            onPress={() => edit.run('rotate')}
          />
        </View>
        <CameraButton
          label={t('usePhoto')}
          icon="checkmark"
          main
          disabled={edit.busy}
          onPress={() => edit.run('finish')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden', userSelect: 'none' },
  stage: { padding: sizes.touch / 2 },
  controls: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.narrow,
    gap: space.md,
    padding: space.gutter,
    paddingTop: 0,
  },
  tools: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
});
