import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useOnline } from '@/hooks/useOnline';
import { useCommonText } from '@/i18n/common';

export function ScreenFailure({ onRetry }: { onRetry: () => void }): ReactElement {
  const t = useCommonText();
  const online = useOnline();
  const navigation = useNavigation();
  return (
    <Screen back={navigation.canGoBack()} centered width="narrow">
      <EmptyState
        icon={online ? 'alert-circle-outline' : 'cloud-offline-outline'}
        title={t(online ? 'loadFailed' : 'noConnection')}
        detail={online ? undefined : t('noConnectionDetail')}
        action={{ label: t('retry'), onPress: onRetry }}
      />
    </Screen>
  );
}
