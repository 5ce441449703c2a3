import type { Document } from '@scholarship/domain';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors, radius } from '@/constants/theme';
import { useOnline } from '@/hooks/useOnline';
import { useSession } from '@/stores/session';
import { useDocumentLink } from './useDocumentLink';

export function Thumbnail({
  mimeType,
  uri,
  testID,
}: {
  mimeType: string;
  uri?: string | null;
  testID?: string;
}): ReactElement {
  const isPdf = mimeType === 'application/pdf';
  return (
    <View style={styles.box} aria-hidden>
      <Icon name={isPdf ? 'document-text-outline' : 'image-outline'} size={24} color="tealText" />
      {isPdf && (
        <Text variant="caption" color="tealText" bold maxFontSizeMultiplier={1.3}>
          PDF
        </Text>
      )}
      {uri && !isPdf ? (
        <Image
          source={{ uri }}
          style={StyleSheet.absoluteFill}
          cachePolicy="memory"
          accessibilityLabel=""
          testID={testID}
        />
      ) : null}
    </View>
  );
}

export function DocumentThumbnail({ document }: { document: Document }): ReactElement {
  const online = useOnline();
  const isStudent = useSession((state) => state.user?.role === 'student');
  const { link } = useDocumentLink(document.id, online && isStudent && document.mimeType !== 'application/pdf');
  return <Thumbnail mimeType={document.mimeType} uri={link?.thumbnailUrl} testID="thumbnail" />;
}

const styles = StyleSheet.create({
  box: {
    width: 64,
    height: 64,
    borderRadius: radius.field,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.tealTint,
  },
});
