export type StoredElsewhere = (key: string, json: string) => void;

/** A phone runs one copy of the app, so nothing else writes to its storage. */
export const onStoredElsewhere =
  (_listener: StoredElsewhere): (() => void) =>
  () =>
    undefined;
