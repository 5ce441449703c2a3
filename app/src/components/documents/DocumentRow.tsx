import { formatFileSize, type Document } from '@scholarship/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radius } from '@/constants/theme';
import { useDocumentText } from '@/i18n/documents';
import { useLanguage } from '@/i18n/language';
import { FileLine } from './FileLine';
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
    <View style={styles.row}>
      <Touchable
        aria-label={t('open', { name: document.fileName })}
        onPress={() => onOpen(document)}
        style={[styles.opener, selected && styles.selected]}
      >
        <FileLine thumbnail={<DocumentThumbnail document={document} />} name={document.fileName}>
          <Text variant="detail">{formatFileSize(document.sizeBytes, language)}</Text>
          {children}
        </FileLine>
      </Touchable>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  opener: { flex: 1, borderRadius: radius.field },
  selected: { backgroundColor: colors.tealTint },
});
