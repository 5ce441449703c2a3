import { awaitsDecision, currentRequests, type ApplicationDetail } from '@scholarship/domain';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { useDocumentText } from '@/i18n/documents';
import { DocumentSlot } from './DocumentSlot';

interface Props {
  application: ApplicationDetail;
  onChanged?: () => void;
}

export function DocumentRequests({ application, onChanged }: Props): ReactElement | null {
  const t = useDocumentText();
  const { id, status, documents, documentRequests } = application;
  const requests = awaitsDecision(status) ? currentRequests(documentRequests) : [];
  if (requests.length === 0) return null;

  const waiting = requests.some((request) => !documents.some((document) => document.requestId === request.id));
  return (
    <Card title={t(waiting ? 'requested' : 'answered')} tone={waiting ? 'warning' : undefined}>
      {requests.map((request) => (
        <DocumentSlot
          key={request.id}
          applicationId={id}
          status={status}
          docType={request.docType}
          hint={request.reason}
          documents={documents.filter((document) => document.requestId === request.id)}
          onChanged={onChanged}
        />
      ))}
    </Card>
  );
}
