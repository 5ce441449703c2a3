import { periodState, type LegalTexts, type OwnApplication } from '@scholarship/domain';
import { useEffect, type ReactElement } from 'react';
import { useNow } from '@/hooks/useNow';
import { useQuery } from '@/hooks/useQuery';
import { drafts } from '@/stores/drafts';
import type { DraftSubject } from '@/stores/drafts/draft';
import { ClosedDraft } from './ClosedDraft';
import { DiscardDraft } from './DiscardDraft';
import type { Attachments } from './attachments';
import { Steps } from './Steps';

interface OpenDraftProps extends DraftSubject {
  applicationId: string | undefined;
  listed: OwnApplication | undefined;
  /** The foundation's texts, for a draft that the server has not returned yet. */
  legal: LegalTexts | undefined;
  onDiscarded: () => void;
}

export function OpenDraft({
  period,
  foundation,
  applicationId,
  listed,
  legal,
  onDiscarded,
}: OpenDraftProps): ReactElement {
  const { data: detail } = useQuery(
    'getApplication',
    { params: { id: applicationId ?? '' } },
    { enabled: applicationId !== undefined },
  );
  useEffect(() => {
    if (detail) drafts().receive(detail);
  }, [detail]);

  const now = useNow();
  const attachments: Attachments = {
    applicationId,
    documents: detail?.documents ?? [],
    attachedDocTypes: detail?.documents.map((document) => document.docType) ?? listed?.attachedDocTypes ?? [],
  };
  const shared = {
    foundationName: foundation.name,
    period,
    attachments,
    action: <DiscardDraft periodId={period.id} onDiscarded={onDiscarded} />,
  };
  return periodState(period, now) === 'open' ? (
    <Steps {...shared} legal={detail?.legal ?? legal} />
  ) : (
    <ClosedDraft {...shared} />
  );
}
