import type { StoredElsewhere } from './otherTabs';

/** Tells of what another tab of this browser writes to the storage that they share. */
export function onStoredElsewhere(listener: StoredElsewhere): () => void {
  const relay = ({ key, newValue }: StorageEvent): void => {
    if (key && newValue) listener(key, newValue);
  };
  addEventListener('storage', relay);
  return () => removeEventListener('storage', relay);
}
