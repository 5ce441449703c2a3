import { minuteMs } from '@scholarship/domain';
import { useEffect, useState } from 'react';
import { serverNow } from '@/services/clock';

const currentMinute = (): number => Math.floor(serverNow().getTime() / minuteMs) * minuteMs;

/** The server's time to the minute, so that countdowns and deadlines change on an open screen. */
export function useNow(): number {
  const [now, setNow] = useState(currentMinute);
  useEffect(() => {
    // Checked each second, since any reply may correct the offset from the server.
    const timer = setInterval(() => setNow(currentMinute()), 1000);
    return () => clearInterval(timer);
  }, []);
  return now;
}
