import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { fontAssets } from '@/constants/fonts';
import { readLaunchLink } from '@/navigation/links';
import { restoreClock } from '@/services/clock';
import { onReconnect, watchConnection } from '@/services/connection';
import { onForeground } from '@/services/foreground';
import { revokeRetiredTokens } from '@/services/signOut';
import { invalidateAll } from '@/stores/cache';
import { restoreSession } from '@/stores/session';

function catchUp(): void {
  invalidateAll();
  revokeRetiredTokens();
}

/** True once everything kept on the device has been read. None of it waits for the network. */
export function useStartup(): boolean {
  const [fontsLoaded, fontError] = useFonts(fontAssets);
  const [restored, setRestored] = useState(false);

  useEffect(() => {
    void Promise.allSettled([restoreClock(), restoreSession(), readLaunchLink()]).then(() => setRestored(true));
    revokeRetiredTokens();
    const stops = [watchConnection(), onReconnect(catchUp), onForeground(catchUp)];
    return () => stops.forEach((stop) => stop());
  }, []);

  return restored && (fontsLoaded || !!fontError);
}
