import { statusLabels, type Status } from '@scholarship/domain';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import type { Tone } from '@/constants/theme';
import { useLanguage } from '@/i18n/language';

export const statusTones: Record<Status, Tone> = {
  draft: 'neutral',
  submitted: 'info',
  under_review: 'warning',
  interview: 'teal',
  approved: 'success',
  rejected: 'danger',
  withdrawn: 'neutral',
};

export function StatusBadge({ status }: { status: Status }): ReactElement {
  const language = useLanguage();
  return <Badge label={statusLabels[status][language]} tone={statusTones[status]} />;
}
