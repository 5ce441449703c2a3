import { formatPhone } from '@scholarship/domain';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { useReviewText } from '@/i18n/review';
import { callPhone } from '@/services/handOff';

export function CallButton({ phone }: { phone: string }): ReactElement {
  const t = useReviewText();
  const label = formatPhone(phone);
  return (
    <Button
      label={label}
      accessibilityLabel={t('call', { phone: label })}
      icon="call-outline"
      variant="text"
      compact
      onPress={() => void callPhone(phone)}
    />
  );
}
