import type { ReactElement, ReactNode } from 'react';
import { useOnline } from '@/hooks/useOnline';
import { useCommonText } from '@/i18n/common';
import { Banner } from './Banner';
import { Spinner } from './Spinner';

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error?: { message: string } | null; refresh: () => unknown };
  children: (data: Data) => ReactNode;
}

export function QueryState<Data>({ query, children }: QueryStateProps<Data>): ReactElement {
  const t = useCommonText();
  const online = useOnline();
  const retry = { label: t('retry'), onPress: () => void query.refresh() };

  if (query.data !== undefined) return <>{children(query.data)}</>;
  if (!online)
    return (
      <Banner
        tone="neutral"
        icon="cloud-offline-outline"
        title={t('noConnection')}
        message={t('noConnectionDetail')}
        action={retry}
      />
    );
  if (query.error) return <Banner tone="danger" title={t('loadFailed')} message={query.error.message} action={retry} />;
  return <Spinner />;
}
