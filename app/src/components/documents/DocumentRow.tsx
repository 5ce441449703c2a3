import { formatFileSize, type Document } from '@scholarship/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radius, space } from '@/constants/theme';
import { useDocumentText } from '@/i18n/documents';
import { useLanguage } from '@/i18n/language';
import { DocumentThumbnail } from './Thumbnail';

interface Props {
  document: Document;
  onOpen: (document: Document) => void;
  selected?: boolean;
  action?: ReactNode;
  children?: ReactNode;
}

export function DocumentRow({ document, onOpen, selected, action, children }: Props): ReactElement {
  const t = useDocumentText();
  const language = useLanguage();
  return (
    <View style={rowStyles.row}>
      <Touchable
        aria-label={t('open', { name: document.fileName })}
        onPress={() => onOpen(document)}
        style={[rowStyles.row, styles.opener, selected && styles.selected]}
      >
        <DocumentThumbnail document={document} />
        <View style={rowStyles.words}>
          <Text bold numberOfLines={2}>
            {document.fileName}
          </Text>
          <Text variant="detail">{formatFileSize(document.sizeBytes, language)}</Text>
          {children}
        </View>
      </Touchable>
      {action}
    </View>
  );
}

export const rowStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: 2 },
});

const styles = StyleSheet.create({
  opener: { flex: 1, borderRadius: radius.field },
  selected: { backgroundColor: colors.tealTint },
});
