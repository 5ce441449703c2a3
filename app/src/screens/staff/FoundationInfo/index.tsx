import type { ReactElement } from 'react';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useOwnFoundation } from '@/hooks/useOwnFoundation';
import { useFoundationInfoText } from '@/i18n/foundationInfo';
import type { ScreenProps } from '@/navigation/types';
import { InfoEditor } from './InfoEditor';

export default function FoundationInfo({ navigation }: ScreenProps<'FoundationInfo'>): ReactElement {
  const t = useFoundationInfoText();
  const query = useOwnFoundation();
  if (query.data) return <InfoEditor foundation={query.data} navigation={navigation} />;
  return (
    <Screen title={t('title')} width="column">
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
