import { docTypeName, type DocumentRequest } from '@scholarship/domain';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { useLanguage } from '@/i18n/language';
import { useReviewText } from '@/i18n/review';
import { api } from '@/services/api';
import { useRemoval } from '../editing/useStaffAction';

export function RequestRow({ request, undecided }: { request: DocumentRequest; undecided: boolean }): ReactElement {
  const t = useReviewText();
  const { id, applicationId, docType, reason, answeredAt } = request;
  const name = docTypeName(docType, useLanguage());
  const withdrawal = useRemoval({
    question: {
      title: t('withdrawRequestTitle'),
      message: t('withdrawRequestMessage', { name }),
      confirmLabel: t('withdrawRequest'),
    },
    remove: () => api.withdrawDocumentRequest({ params: { id: applicationId, requestId: id } }),
    done: t('requestWithdrawn'),
  });
  const waiting = undecided && !answeredAt;
  return (
    <Row
      title={name}
      detail={reason}
      right={
        waiting && (
          <IconButton icon="close" color="danger" label={`${t('withdrawRequest')}: ${name}`} onPress={withdrawal.run} />
        )
      }
    >
      <Badge
        label={t(answeredAt ? 'received' : waiting ? 'awaited' : 'notReceived')}
        tone={answeredAt ? 'success' : waiting ? 'warning' : 'neutral'}
      />
    </Row>
  );
}
