import {
  canRemoveDocument,
  docTypeName,
  docTypeSource,
  fileMessages,
  limits,
  messages,
  type Document,
  type Status,
} from '@scholarship/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { colors, radius, space } from '@/constants/theme';
import { useOnline } from '@/hooks/useOnline';
import { useDocumentText } from '@/i18n/documents';
import { useLanguage } from '@/i18n/language';
import { CameraModal } from './camera/CameraModal';
import { DocumentModal } from './DocumentModal';
import { DocumentRow } from './DocumentRow';
import { UploadRow } from './UploadRow';
import { useSlot } from './useSlot';

interface Props {
  /** Undefined while the draft exists only on this device. */
  applicationId: string | undefined;
  docType: string;
  documents: Document[];
  status?: Status;
  /** Replaces the line on where to get the document. */
  hint?: string;
  /** The server holds a file for this slot, even if `documents` has not reached this device. */
  attached?: boolean;
  /** Marks the slot while it is empty. */
  flagged?: boolean;
}

export function DocumentSlot(props: Props): ReactElement {
  const { applicationId, docType, documents, status = 'draft', hint, flagged } = props;
  const t = useDocumentText();
  const language = useLanguage();
  const online = useOnline();
  const slot = useSlot(applicationId, docType, documents);
  const [cameraOpen, setCameraOpen] = useState(false);
  const [previewed, setPreviewed] = useState<Document | null>(null);

  const name = docTypeName(docType, language);
  const held = documents.filter((document) => document.docType === docType);
  const count = held.length + slot.uploads.length;
  const full = count >= limits.filesPerSlot;
  const { attached = held.length > 0 } = props;
  const lacking = flagged && !attached && count === 0;
  const detail = hint ?? (attached || count > 0 ? undefined : docTypeSource(docType, language));
  const obstacle = !online ? t('noConnection') : !applicationId ? t('waitingForDraft') : undefined;
  const disabled = Boolean(obstacle) || slot.preparing;
  const note = full ? fileMessages.slotFull[language] : slot.preparing ? t('preparing') : obstacle;

  return (
    <View
      role="group"
      aria-label={name}
      testID={`slot-${docType}`}
      style={[styles.slot, !attached && count === 0 && styles.empty, lacking && styles.lacking]}
    >
      <View style={styles.head}>
        <Text variant="rowTitle" style={styles.name}>
          {name}
        </Text>
        {attached && <Badge label={t('attached')} tone="success" />}
      </View>
      {detail ? <Text variant="detail">{detail}</Text> : null}

      {held.map((document) => (
        <DocumentRow
          key={document.id}
          document={document}
          onOpen={setPreviewed}
          action={
            canRemoveDocument(document, status) && (
              <IconButton
                icon="trash-outline"
                label={t('removeNamed', { name: document.fileName })}
                disabled={!online}
                onPress={() => slot.remove(document)}
              />
            )
          }
        />
      ))}
      {slot.uploads.map((upload) => (
        <UploadRow key={upload.id} upload={upload} onRetry={slot.retry} />
      ))}

      {slot.problem ? <Banner tone="danger" message={slot.problem} /> : null}
      {lacking && !slot.problem && (
        <Text variant="detail" color="danger" bold>
          {messages.document[language]}
        </Text>
      )}
      {!full && (
        <View style={styles.sources}>
          <Button
            label={t('camera')}
            icon="camera-outline"
            variant="secondary"
            compact
            disabled={disabled}
            style={styles.source}
            onPress={() => setCameraOpen(true)}
          />
          <Button
            label={t('chooseFile')}
            icon="attach-outline"
            variant="secondary"
            compact
            disabled={disabled}
            style={styles.source}
            onPress={slot.choose}
          />
        </View>
      )}
      {note ? <Text variant="detail">{note}</Text> : null}

      <CameraModal
        visible={cameraOpen}
        title={name}
        onPhoto={(uri) => slot.attach({ uri, name: `${name} ${count + 1}.jpg`, mimeType: 'image/jpeg' })}
        onChooseFile={slot.choose}
        onClose={() => setCameraOpen(false)}
      />
      <DocumentModal document={previewed} onClose={() => setPreviewed(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { gap: space.md, padding: 14, borderWidth: 1, borderColor: colors.line, borderRadius: radius.card },
  empty: { borderStyle: 'dashed', borderColor: colors.border },
  lacking: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  name: { flexGrow: 1, flexShrink: 1 },
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  source: { flexGrow: 1 },
});
