import { docTypeName, formatDay, istanbulDay, type Document } from '@scholarship/domain';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { useAction } from '@/hooks/useAction';
import { useOnline } from '@/hooks/useOnline';
import { useQuery } from '@/hooks/useQuery';
import { useDocumentText } from '@/i18n/documents';
import { useLanguage } from '@/i18n/language';
import { api } from '@/services/api';
import { changeDocuments } from '@/stores/documents';

interface Props {
  applicationId: string | undefined;
  docTypes: string[];
  documents: Document[];
  onChanged?: () => void;
}

function Offer({
  applicationId: id,
  docTypes,
  documents,
  onChanged,
}: Props & { applicationId: string }): ReactElement | null {
  const t = useDocumentText();
  const language = useLanguage();
  const online = useOnline();
  const { data } = useQuery('listReusableDocuments', { params: { id } });
  const lacking = docTypes.filter((docType) => !documents.some((document) => document.docType === docType));
  const offered = data?.items.filter((document) => lacking.includes(document.docType)) ?? [];
  const reuse = useAction(async () => {
    const body = { documentIds: offered.map((document) => document.id) };
    changeDocuments(id, { added: (await api.reuseDocuments({ params: { id }, body })).items });
    onChanged?.();
  });
  if (offered.length === 0) return null;

  const addedOn = new Map(offered.map((document) => [document.docType, istanbulDay(document.uploadedAt)]));
  return (
    <Card title={t('reuseTitle')} subtitle={t('reuseHint')} tone="teal">
      {[...addedOn].map(([docType, day]) => (
        <Fact key={docType} label={docTypeName(docType, language)} value={formatDay(day, language)} />
      ))}
      {reuse.error ? <Banner tone="danger" message={reuse.error.message} /> : null}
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

/** Offers the student's latest earlier files for the slots that are still empty. */
export function ReuseDocuments({ applicationId, ...rest }: Props): ReactElement | null {
  return applicationId ? <Offer applicationId={applicationId} {...rest} /> : null;
}
