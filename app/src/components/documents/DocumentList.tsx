import { docTypeName, formatInstant, type Document } from '@scholarship/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useDocumentText } from '@/i18n/documents';
import { useLanguage } from '@/i18n/language';
import { DocumentModal } from './DocumentModal';
import { DocumentRow } from './DocumentRow';

interface Props {
  documents: Document[];
  /** Without it, a document opens full screen. */
  onOpen?: (document: Document) => void;
  selectedId?: string;
  showOpenings?: boolean;
}

function Openings({ times }: { times: string[] }): ReactElement {
  const t = useDocumentText();
  const language = useLanguage();
  const [expanded, setExpanded] = useState(false);
  const shown = [...times].reverse().slice(0, expanded ? undefined : 1);
  return (
    <View>
      {times.length === 0 && <Text variant="caption">{t('notOpened')}</Text>}
      {shown.map((time, index) => (
        <Text key={index} variant="caption" color="tealText">
          {t('opened', { time: formatInstant(time, language) })}
        </Text>
      ))}
      {shown.length < times.length && (
        <Button
          label={t('earlierOpenings', { n: times.length - 1 })}
          variant="text"
          compact
          onPress={() => setExpanded(true)}
        />
      )}
    </View>
  );
}

export function DocumentList({ documents, onOpen, selectedId, showOpenings }: Props): ReactElement {
  const t = useDocumentText();
  const language = useLanguage();
  const [opened, setOpened] = useState<Document | null>(null);
  const docTypes = [...new Set(documents.map((document) => document.docType))];
  return (
    <View style={styles.list}>
      {documents.length === 0 && <Text variant="detail">{t('none')}</Text>}
      {docTypes.map((docType) => (
        <View key={docType} style={styles.group}>
          <Text variant="label">{docTypeName(docType, language)}</Text>
          {documents
            .filter((document) => document.docType === docType)
            .map((document) => (
              <View key={document.id} style={styles.entry}>
                <DocumentRow document={document} onOpen={onOpen ?? setOpened} selected={document.id === selectedId}>
                  {document.requestId !== null && (
                    <Text variant="detail">
                      {t('onRequest')} · {formatInstant(document.uploadedAt, language, 'short')}
                    </Text>
                  )}
                </DocumentRow>
                {showOpenings && <Openings times={document.openedAt} />}
              </View>
            ))}
        </View>
      ))}
      <DocumentModal document={opened} onClose={() => setOpened(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.lg },
  group: { gap: space.sm },
  entry: { gap: space.xs },
});
