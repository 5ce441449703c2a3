import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { fontAssets } from '@/constants/fonts';
import { readLaunchLink } from '@/navigation/links';
import { restoreClock } from '@/services/clock';
import { onReconnect, watchConnection } from '@/services/connection';
import { onForeground } from '@/services/foreground';
import { invalidateAll } from '@/stores/cache';
import { restoreSession } from '@/stores/session';

/** True once everything kept on the device has been read. None of it waits for the network. */
export function useStartup(): boolean {
  const [fontsLoaded, fontError] = useFonts(fontAssets);
  const [restored, setRestored] = useState(false);

  useEffect(() => {
    void Promise.allSettled([restoreClock(), restoreSession(), readLaunchLink()]).then(() => setRestored(true));
    const stops = [watchConnection(), onReconnect(invalidateAll), onForeground(invalidateAll)];
    return () => stops.forEach((stop) => stop());
  }, []);

  return restored && (fontsLoaded || !!fontError);
}
