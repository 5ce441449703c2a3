import type { Document } from '@scholarship/domain';
import type { ReactElement } from 'react';
import { DocumentSlot } from '@/components/documents/DocumentSlot';
import { useFormScope } from './context';
import { Spot } from './Spot';

export interface Attachments {
  applicationId: string | undefined;
  documents: Document[];
  /** Known from the list of applications too, when the documents themselves are not on this device. */
  attachedDocTypes: string[];
}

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
            missing={flagged && !attachedDocTypes.includes(docType)}
          />
        </Spot>
      ))}
    </>
  );
}
