import { statusLabels, type Status } from '@scholarship/domain';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { useFoundationText } from '@/i18n/foundations';
import { useLanguage } from '@/i18n/language';
import { statusTones } from './StatusBadge';

/** For use beside a period's own badges, where a bare status could be read as the period's. */
export function OwnStatusBadge({ status }: { status: Status }): ReactElement {
  const t = useFoundationText();
  const language = useLanguage();
  return <Badge label={t('yourApplication', { status: statusLabels[status][language] })} tone={statusTones[status]} />;
}
