import { awaitsDecision, currentRequests, type ApplicationDetail } from '@scholarship/domain';
import type { ReactElement } from 'react';
import { Section } from '@/components/ui/Section';
import { useDocumentText } from '@/i18n/documents';
import { DocumentSlot } from './DocumentSlot';

export function DocumentRequests({ application }: { application: ApplicationDetail }): ReactElement | null {
  const t = useDocumentText();
  const { id, status, documents, documentRequests } = application;
  const requests = awaitsDecision(status) ? currentRequests(documentRequests) : [];
  if (requests.length === 0) return null;

  const waiting = requests.some((request) => !documents.some((document) => document.requestId === request.id));
  return (
    <Section title={t(waiting ? 'requested' : 'answered')}>
      {requests.map((request) => (
        <DocumentSlot
          key={request.id}
          applicationId={id}
          status={status}
          docType={request.docType}
          flagged
          hint={request.reason}
          documents={documents.filter((document) => document.requestId === request.id)}
        />
      ))}
    </Section>
  );
}
