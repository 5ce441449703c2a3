import { docTypeName, formatDay, istanbulDay } from '@scholarship/domain';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { toast } from '@/components/ui/overlays';
import { useAction } from '@/hooks/useAction';
import { useOnline } from '@/hooks/useOnline';
import { useQuery } from '@/hooks/useQuery';
import { useDocumentText } from '@/i18n/documents';
import { useLanguage } from '@/i18n/language';
import { api } from '@/services/api';
import { changeDocuments } from '@/stores/documents';

interface Props {
  applicationId: string;
  /** The slots that are still empty. */
  docTypes: string[];
}

/** Offers the student's latest earlier files. */
export function ReuseDocuments({ applicationId: id, docTypes }: Props): ReactElement | null {
  const t = useDocumentText();
  const language = useLanguage();
  const online = useOnline();
  const { data } = useQuery('listReusableDocuments', { params: { id } });
  const offered = data?.items.filter((document) => docTypes.includes(document.docType)) ?? [];
  const reuse = useAction(
    async () => {
      const body = { documentIds: offered.map((document) => document.id) };
      changeDocuments(id, { added: (await api.reuseDocuments({ params: { id }, body })).items });
    },
    { onError: (error) => toast(error.message, 'danger') },
  );
  if (offered.length === 0) return null;

  const addedOn = new Map(offered.map((document) => [document.docType, istanbulDay(document.uploadedAt)]));
  return (
    <Card title={t('reuseTitle')} subtitle={t('reuseHint')} tone="teal">
      {[...addedOn].map(([docType, day]) => (
        <Fact key={docType} label={docTypeName(docType, language)} value={formatDay(day, language)} />
      ))}
      <Button
        label={t('reuse', { count: addedOn.size })}
        icon="copy-outline"
        variant="secondary"
        busy={reuse.busy}
        disabled={!online}
        onPress={() => reuse.run()}
      />
    </Card>
  );
}
