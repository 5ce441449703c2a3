import { onReconnect } from '@/services/connection';
import type { ScreenEntry } from './entry';
import { loadScreen } from './lazyScreen';

const settleMs = 300;

/** Downloads screens one by one after the first has drawn, so that they open offline. */
export function prefetchScreens(screens: ScreenEntry[]): () => void {
  async function download(): Promise<void> {
    // A screen that fails here is tried again when the connection returns, and when it is opened.
    for (const screen of screens) if (!screen.onlineOnly) await loadScreen(screen).catch(() => undefined);
  }
  const timer = setTimeout(download, settleMs);
  const stopReconnect = onReconnect(() => void download());
  return () => {
    clearTimeout(timer);
    stopReconnect();
  };
}
