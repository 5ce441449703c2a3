import { epochMs, type Instant } from '@scholarship/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { toast } from '@/components/ui/overlays';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useAuthText } from '@/i18n/auth';
import { serverNow } from '@/services/clock';

interface Props {
  /** When the server will send another code. */
  resendAt: Instant;
  onResend: () => Promise<unknown>;
}

export function ResendButton({ resendAt, onResend }: Props): ReactElement {
  const t = useAuthText();
  const [now, setNow] = useState(serverNow);
  const seconds = Math.ceil((epochMs(resendAt) - epochMs(now)) / 1000);
  const resend = useAction(() => onResend().then(() => toast(t('resent'))), {
    onError: ({ message }) => toast(message, 'danger'),
  });

  useEffect(() => {
    const timer = setInterval(() => setNow(serverNow()), 1000);
    return () => clearInterval(timer);
  }, []);

  if (seconds <= 0)
    return <Button variant="text" label={t('resend')} busy={resend.busy} onPress={() => void resend.run()} />;
  return (
    <Text variant="detail" center>
      {t('resendIn', { count: seconds })}
    </Text>
  );
}
