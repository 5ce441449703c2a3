import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { useFormText } from '@/i18n/form';

export function ChangeLink({ title, onPress }: { title: string; onPress: () => void }): ReactElement {
  const t = useFormText();
  return (
    <Button
      compact
      variant="text"
      label={t('change')}
      accessibilityLabel={t('changeStep', { title })}
      onPress={onPress}
    />
  );
}
