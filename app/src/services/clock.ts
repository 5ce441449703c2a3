import AsyncStorage from '@react-native-async-storage/async-storage';

const storageKey = 'clock-offset';
/** Smaller differences are the network's delay, and following them could stamp a later edit as the earlier one. */
const toleranceMs = 1000;
/** A slower reply says too little about when the server read its clock. */
const slowestUsefulMs = 5000;

let offsetMs = 0;

/** The server's time, whatever the device's clock says. */
export const serverNow = (): Date => new Date(Date.now() + offsetMs);

export function observeServerTime(serverMs: number, sentAtMs: number): void {
  const roundTripMs = Date.now() - sentAtMs;
  if (!serverMs || roundTripMs > slowestUsefulMs) return;
  const observed = Math.round(serverMs - sentAtMs - roundTripMs / 2);
  if (Math.abs(observed - offsetMs) < toleranceMs + roundTripMs / 2) return;
  offsetMs = observed;
  AsyncStorage.setItem(storageKey, String(observed)).catch(console.warn);
}

export async function restoreClock(): Promise<void> {
  offsetMs = Number(await AsyncStorage.getItem(storageKey)) || 0;
}
