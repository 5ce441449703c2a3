import { awaitsDecision, docTypeName, type ApplicationDetail, type Document } from '@scholarship/domain';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { DocumentList } from '@/components/documents/DocumentList';
import { DocumentViewer } from '@/components/documents/DocumentViewer';
import { Button } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/Chips';
import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { colors, radius, space } from '@/constants/theme';
import { useLanguage } from '@/i18n/language';
import { useReviewText } from '@/i18n/review';
import { RequestRow } from './RequestRow';

interface DocumentsProps {
  application: ApplicationDetail;
  onRequest: () => void;
  onOpen?: (document: Document) => void;
}

export function Documents({ application, onRequest, ...list }: DocumentsProps): ReactElement {
  const t = useReviewText();
  const undecided = awaitsDecision(application.status);
  return (
    <>
      <DocumentList documents={application.documents} {...list} />
      {application.documentRequests.length > 0 && (
        <Section title={t('requests')}>
          <View>
            {application.documentRequests.map((request) => (
              <RequestRow key={request.id} request={request} undecided={undecided} />
            ))}
          </View>
        </Section>
      )}
      {undecided && (
        <Button
          label={t('requestDocument')}
          icon="document-attach-outline"
          variant="secondary"
          compact
          onPress={onRequest}
        />
      )}
    </>
  );
}

/** Nothing opens by itself, since the student is shown every opening. */
export function DocumentPane(props: Pick<DocumentsProps, 'application' | 'onRequest'>): ReactElement {
  const t = useReviewText();
  const language = useLanguage();
  const [shown, setShown] = useState<Document>();
  const { documents } = props.application;

  function nameOf(document: Document): string {
    const ofType = documents.filter(({ docType }) => docType === document.docType);
    const name = docTypeName(document.docType, language);
    return ofType.length > 1 ? `${name} ${ofType.indexOf(document) + 1}` : name;
  }

  return (
    <View style={styles.pane}>
      {shown ? (
        <View style={styles.switcher}>
          <View style={styles.chips}>
            <ChoiceChips
              label={t('documents')}
              options={documents.map((one) => ({ value: one.id, label: nameOf(one) }))}
              value={shown.id}
              onChange={(id) => setShown(documents.find((one) => one.id === id))}
            />
          </View>
          <IconButton icon="close" label={t('closeDocument')} onPress={() => setShown(undefined)} />
        </View>
      ) : (
        <ScrollView style={styles.list} contentContainerStyle={styles.listContent}>
          <Documents {...props} onOpen={setShown} />
        </ScrollView>
      )}
      <View style={styles.viewer}>
        {shown ? (
          <DocumentViewer document={shown} />
        ) : (
          <Text variant="detail" center style={styles.hint}>
            {t('chooseDocument')}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, gap: space.md, paddingTop: space.sm, paddingRight: space.gutter, paddingBottom: space.md },
  list: { flexGrow: 0, maxHeight: '75%' },
  switcher: { flexDirection: 'row', alignItems: 'flex-end' },
  chips: { flex: 1 },
  listContent: { gap: space.md },
  viewer: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.card,
    backgroundColor: colors.pressed,
  },
  hint: { padding: space.xl },
});
