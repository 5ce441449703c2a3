import type { Document } from '@scholarship/domain';
import { useEffect } from 'react';
import { dropUpload, useUploads, type Upload } from '@/stores/uploads';

/** The files that are not among `documents` yet. One whose reply was lost is there all the same, and needs no Retry. */
export function useWaitingUploads(applicationId: string | undefined, documents: Document[]): Upload[] {
  const queued = useUploads(applicationId);
  const hasArrived = (upload: Upload): boolean => documents.some((document) => document.uploadId === upload.id);
  const arrived = queued.find(hasArrived);
  useEffect(() => {
    if (arrived) dropUpload(arrived);
  }, [arrived]);
  return queued.filter((upload) => !hasArrived(upload));
}
