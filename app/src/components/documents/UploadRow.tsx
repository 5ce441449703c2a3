import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ControlNote } from '@/components/ui/Labelled';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useOnline } from '@/hooks/useOnline';
import { useDocumentText } from '@/i18n/documents';
import { resolveUri } from '@/services/files/disk';
import { dropUpload, useAttempt, type Upload } from '@/stores/uploads';
import { FileLine } from './FileLine';
import { Thumbnail } from './Thumbnail';

export function UploadRow({ upload, onRetry }: { upload: Upload; onRetry: (upload: Upload) => void }): ReactElement {
  const t = useDocumentText();
  const online = useOnline();
  const { progress, failure } = useAttempt(upload.id);
  const { name, mimeType, uri } = upload.file;
  const sending = progress !== undefined;
  return (
    <View style={styles.upload}>
      <View style={styles.row}>
        <View style={styles.file}>
          <FileLine thumbnail={<Thumbnail mimeType={mimeType} uri={resolveUri(uri)} />} name={name}>
            {sending && (
              <>
                <Text variant="detail">
                  {progress < 1 ? t('uploading', { percent: Math.round(progress * 100) }) : t('checking')}
                </Text>
                <ProgressBar value={progress} label={name} />
              </>
            )}
          </FileLine>
        </View>
        <IconButton
          icon="close"
          label={t(sending ? 'cancelUpload' : 'dismiss', { name })}
          onPress={() => dropUpload(upload)}
        />
      </View>
      {!sending && <ControlNote label={name} error={failure ?? t('uploadFailed')} />}
      {!sending && <Button label={t('retry')} icon="refresh" disabled={!online} onPress={() => onRetry(upload)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  upload: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  file: { flex: 1 },
});
