import { epochMs, type Instant } from '@scholarship/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { toast } from '@/components/ui/overlays';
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

  return (
    <Button
      variant="text"
      label={seconds > 0 ? t('resendIn', { count: seconds }) : t('resend')}
      disabled={seconds > 0}
      busy={resend.busy}
      onPress={() => void resend.run()}
    />
  );
}
