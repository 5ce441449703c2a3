import type { Notice } from '@scholarship/domain';

export interface PushChannel {
  /** Resolves to this device's token, or rejects when notifications are refused. */
  register(): Promise<string>;
  /** Calls back once for each new notice, registered or not, until the returned function is called. */
  onNotification(listener: (notice: Notice) => void): () => void;
}
