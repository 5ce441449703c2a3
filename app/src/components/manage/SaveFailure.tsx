import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useManageText } from '@/i18n/manage';
import type { ApiError } from '@/services/apiError';

/** Stands beside Save, because the field at fault may be scrolled out of sight. */
export function SaveFailure({ error }: { error: ApiError | undefined }): ReactElement | null {
  const t = useManageText();
  if (!error) return null;
  const count = new Set(error.problems.map(({ field }) => field)).size;
  return <Banner tone="danger" message={count ? t('checkFields', { count }) : error.message} />;
}
