import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { colors, radius, space } from '@/constants/theme';
import { useCommonText } from '@/i18n/common';
import { useDocumentText } from '@/i18n/documents';
import { fitWithin } from '@/services/files/images';
import type { Size } from '@/services/files/localFile';

const mostZoom = 4;

interface Props {
  uri: string;
  label: string;
  onError: () => void;
}

export function ZoomableImage({ uri, label, onError }: Props): ReactElement {
  const t = useDocumentText();
  const common = useCommonText();
  const [room, setRoom] = useState<Size>({ width: 1, height: 1 });
  const [natural, setNatural] = useState<Size>();
  const [zoom, setZoom] = useState(1);
  const { width, height } = natural ? fitWithin(natural, room) : room;
  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      <ScrollView nestedScrollEnabled contentContainerStyle={styles.middle} maximumZoomScale={mostZoom} tabIndex={0}>
        <ScrollView horizontal style={styles.strip} contentContainerStyle={styles.middle} tabIndex={0}>
          <Image
            source={{ uri }}
            accessibilityLabel={label}
            contentFit="contain"
            cachePolicy="memory"
            allowDownscaling={false}
            style={{ width: width * zoom, height: height * zoom }}
            onLoad={({ source }) => setNatural(source)}
            onError={onError}
          />
        </ScrollView>
      </ScrollView>
      {natural ? (
        <View style={styles.tools}>
          <IconButton icon="remove" label={t('zoomOut')} disabled={zoom === 1} onPress={() => setZoom(zoom - 1)} />
          <IconButton icon="add" label={t('zoomIn')} disabled={zoom === mostZoom} onPress={() => setZoom(zoom + 1)} />
        </View>
      ) : (
        <ActivityIndicator aria-label={common('loading')} color={colors.tealText} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1 },
  strip: { flexGrow: 0 },
  middle: { flexGrow: 1, justifyContent: 'center' },
  tools: {
    position: 'absolute',
    bottom: space.lg,
    alignSelf: 'center',
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.pill,
    backgroundColor: colors.page,
  },
});
