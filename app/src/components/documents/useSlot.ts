import { docTypeName, type Document } from '@scholarship/domain';
import { useEffect, useRef, useState } from 'react';
import { confirm, toast } from '@/components/ui/overlays';
import { useDocumentText } from '@/i18n/documents';
import { currentLanguage } from '@/i18n/language';
import { api } from '@/services/api';
import { toApiError } from '@/services/apiError';
import type { LocalFile } from '@/services/files/localFile';
import { pickFile } from '@/services/files/pickFile';
import { changeDocuments } from '@/stores/documents';
import type { Upload } from '@/stores/uploads';
import { queueUpload, sendUpload } from '@/stores/uploads/send';
import { useWaitingUploads } from './useWaitingUploads';

interface Slot {
  uploads: Upload[];
  preparing: boolean;
  problem?: string;
  choose: () => Promise<void>;
  attach: (file: LocalFile) => Promise<void>;
  retry: (upload: Upload) => Promise<void>;
  remove: (document: Document) => Promise<void>;
}

export function useSlot(applicationId: string | undefined, docType: string, documents: Document[]): Slot {
  const t = useDocumentText();
  const [preparing, setPreparing] = useState(false);
  const [problem, setProblem] = useState<string>();
  const uploads = useWaitingUploads(applicationId, documents).filter((upload) => upload.docType === docType);
  const shown = useRef(false);
  useEffect(() => {
    shown.current = true;
    return () => void (shown.current = false);
  }, []);

  async function reporting(work: () => Promise<unknown>): Promise<void> {
    setProblem(undefined);
    try {
      await work();
    } catch (error) {
      const { message } = toApiError(error);
      // On a slow connection, the student may be on another step by the time a file is refused.
      if (shown.current) setProblem(message);
      else toast(`${docTypeName(docType, currentLanguage())}: ${message}`, 'danger');
    }
  }

  const upload = async (file: LocalFile | null): Promise<unknown> =>
    file && applicationId && sendUpload(await queueUpload(applicationId, docType, file));

  async function remove(document: Document): Promise<void> {
    const message = t('removeMessage', { name: document.fileName });
    if (!(await confirm({ title: t('removeTitle'), message, confirmLabel: t('remove'), danger: true }))) return;
    try {
      await api.deleteDocument({ params: { id: document.id } });
    } catch (error) {
      const { status, message } = toApiError(error);
      // Not found means removed: by a try whose reply was lost, or on another device.
      if (status !== 404) return toast(message, 'danger');
    }
    setProblem(undefined);
    changeDocuments(document.applicationId, { removed: document });
  }

  return {
    uploads,
    preparing,
    problem,
    choose: () =>
      reporting(async () =>
        upload(await pickFile('document', () => setPreparing(true)).finally(() => setPreparing(false))),
      ),
    attach: (file) => reporting(() => upload(file)),
    retry: (waiting) => reporting(() => sendUpload(waiting)),
    remove,
  };
}
