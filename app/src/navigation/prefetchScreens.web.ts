import type { ScreenEntry } from './entry';
import { loadScreen } from './lazyScreen';

const settleMs = 300;

/** Downloads screens one by one after the first has drawn, so that they open offline. */
export function prefetchScreens(screens: ScreenEntry[]): () => void {
  const timer = setTimeout(async () => {
    // A screen that fails here is tried again when it is opened.
    for (const screen of screens) await loadScreen(screen).catch(() => undefined);
  }, settleMs);
  return () => clearTimeout(timer);
}
