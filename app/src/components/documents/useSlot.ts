import type { Document } from '@scholarship/domain';
import { useEffect, useState } from 'react';
import { confirm } from '@/components/ui/overlays';
import { useDocumentText } from '@/i18n/documents';
import { api } from '@/services/api';
import type { LocalFile } from '@/services/files/localFile';
import { pickFile } from '@/services/files/pickFile';
import { changeDocuments } from '@/stores/documents';
import { dropUpload, queueUpload, sendUpload, useUploads, type Upload } from '@/stores/uploads';

interface Slot {
  uploads: Upload[];
  preparing: boolean;
  problem?: string;
  choose: () => Promise<void>;
  attach: (file: LocalFile) => Promise<void>;
  retry: (upload: Upload) => Promise<void>;
  remove: (document: Document) => Promise<void>;
}

export function useSlot(
  applicationId: string | undefined,
  docType: string,
  documents: Document[],
  onChanged?: () => void,
): Slot {
  const t = useDocumentText();
  const [preparing, setPreparing] = useState(false);
  const [problem, setProblem] = useState<string>();
  const queued = useUploads().filter((upload) => upload.applicationId === applicationId && upload.docType === docType);
  const hasArrived = (upload: Upload): boolean => documents.some((document) => document.uploadId === upload.id);

  // An upload whose reply was lost is on the server all the same, and must not ask for a Retry.
  const arrived = queued.find(hasArrived);
  useEffect(() => {
    if (arrived) dropUpload(arrived);
  }, [arrived]);

  async function reporting(work: () => Promise<unknown>): Promise<void> {
    setProblem(undefined);
    try {
      if (await work()) onChanged?.();
    } catch (error) {
      setProblem((error as Error).message);
    }
  }

  const upload = async (file: LocalFile | null): Promise<unknown> =>
    file && applicationId && sendUpload(await queueUpload(applicationId, docType, file));

  return {
    uploads: queued.filter((waiting) => !hasArrived(waiting)),
    preparing,
    problem,
    choose: () =>
      reporting(async () =>
        upload(await pickFile('document', () => setPreparing(true)).finally(() => setPreparing(false))),
      ),
    attach: (file) => reporting(() => upload(file)),
    retry: (waiting) => reporting(() => sendUpload(waiting)),
    remove: (document) =>
      reporting(async () => {
        const message = t('removeMessage', { name: document.fileName });
        if (!(await confirm({ title: t('removeTitle'), message, confirmLabel: t('remove'), danger: true })))
          return false;
        await api.deleteDocument({ params: { id: document.id } });
        changeDocuments(document.applicationId, { removed: document });
        return true;
      }),
  };
}
