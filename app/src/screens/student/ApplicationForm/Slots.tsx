import type { ReactElement } from 'react';
import { DocumentSlot } from '@/components/documents/DocumentSlot';
import type { Attachments } from './attachments';
import { useFormScope } from './context';
import { Spot } from './Spot';

export function Slots({ docTypes, attachments }: { docTypes: string[]; attachments: Attachments }): ReactElement {
  const { flagged } = useFormScope();
  const { applicationId, documents, attachedDocTypes } = attachments;
  return (
    <>
      {docTypes.map((docType) => (
        <Spot key={docType} field={`documents.${docType}`}>
          <DocumentSlot
            applicationId={applicationId}
            docType={docType}
            documents={documents}
            attached={attachedDocTypes.includes(docType)}
            flagged={flagged}
          />
        </Spot>
      ))}
    </>
  );
}
