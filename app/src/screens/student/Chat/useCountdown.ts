import { epochMs } from '@scholarship/domain';
import { useEffect, useState } from 'react';
import { serverNow } from '@/services/clock';

/** Whole seconds until an instant, by the server's clock. */
export function useCountdown(until: string): number {
  const [now, setNow] = useState(serverNow);
  const seconds = Math.max(0, Math.ceil((epochMs(until) - now.getTime()) / 1000));
  const running = seconds > 0;
  useEffect(() => {
    if (!running) return;
    const timer = setInterval(() => setNow(serverNow()), 1000);
    return () => clearInterval(timer);
  }, [running]);
  return seconds;
}
