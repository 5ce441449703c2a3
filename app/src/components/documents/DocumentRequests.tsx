import { awaitsDecision, currentRequests, type ApplicationDetail } from '@scholarship/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useDocumentText } from '@/i18n/documents';
import { DocumentSlot } from './DocumentSlot';

export function DocumentRequests({ application }: { application: ApplicationDetail }): ReactElement | null {
  const t = useDocumentText();
  const { id, status, documents, documentRequests } = application;
  const requests = awaitsDecision(status) ? currentRequests(documentRequests) : [];
  if (requests.length === 0) return null;

  const waiting = requests.some((request) => !documents.some((document) => document.requestId === request.id));
  return (
    <View style={styles.requests}>
      <Text variant="heading" color={waiting ? 'warning' : 'ink'}>
        {t(waiting ? 'requested' : 'answered')}
      </Text>
      {requests.map((request) => (
        <DocumentSlot
          key={request.id}
          applicationId={id}
          status={status}
          docType={request.docType}
          hint={request.reason}
          documents={documents.filter((document) => document.requestId === request.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ requests: { gap: space.md } });
