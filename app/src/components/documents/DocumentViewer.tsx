import type { Document } from '@scholarship/domain';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors, sizes, space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useCommonText } from '@/i18n/common';
import { useDocumentText } from '@/i18n/documents';
import { api } from '@/services/api';
import { viewFile } from '@/services/files/openFile';
import { PdfFrame } from './PdfFrame';
import { useDocumentLink } from './useDocumentLink';
import { ZoomableImage } from './ZoomableImage';

interface Props {
  document: Document;
}

function PdfHandOver({ document: { id, fileName, mimeType } }: Props): ReactElement {
  const t = useDocumentText();
  const open = useAction(async () => {
    const { url } = await api.getDocumentLink({ params: { id } });
    await viewFile({ url, fileName, mimeType });
  });
  return (
    <View style={styles.middle}>
      <View style={styles.icon}>
        <Icon name="document-text-outline" size={56} color="tealText" />
      </View>
      <Text color="secondary" center>
        {t('pdfHint')}
      </Text>
      {open.error ? <Banner tone="danger" message={open.error.message} /> : null}
      <Button label={t('openPdf')} icon="open-outline" busy={open.busy} onPress={() => open.run()} />
    </View>
  );
}

function Content({ document, onRetry }: Props & { onRetry: () => void }): ReactElement {
  const t = useDocumentText();
  const common = useCommonText();
  const { link, error } = useDocumentLink(document.id);
  const [broken, setBroken] = useState(false);
  if (error || broken) {
    return (
      <View style={styles.middle}>
        <Banner tone="danger" message={error?.message ?? t('loadFailed')} />
        <Button label={t('retry')} variant="secondary" onPress={onRetry} />
      </View>
    );
  }
  if (!link) return <ActivityIndicator aria-label={common('loading')} color={colors.tealText} style={styles.middle} />;
  if (PdfFrame && document.mimeType === 'application/pdf') return <PdfFrame url={link.url} title={document.fileName} />;
  return <ZoomableImage uri={link.url} label={document.fileName} onError={() => setBroken(true)} />;
}

/** Fills its parent. For staff, showing a document is an opening that the student sees. */
export function DocumentViewer({ document }: Props): ReactElement {
  const [attempt, setAttempt] = useState(0);
  return (
    <View style={styles.viewer} testID="document-viewer">
      {document.mimeType === 'application/pdf' && !PdfFrame ? (
        <PdfHandOver key={document.id} document={document} />
      ) : (
        <Content key={`${document.id}/${attempt}`} document={document} onRetry={() => setAttempt(attempt + 1)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.pressed },
  middle: {
    flex: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.narrow,
    gap: space.lg,
    padding: space.gutter,
  },
  icon: { alignItems: 'center' },
});
