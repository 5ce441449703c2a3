import type { Notice } from '@scholarship/domain';

/** The app's `PushChannel`, emitting on demand. */
export class FakePushChannel {
  /** Set to refuse registration, as a phone does when notifications are denied. */
  refuses = false;
  readonly token = 'fake-push-token';
  private readonly listeners = new Set<(notice: Notice) => void>();

  async register(): Promise<string> {
    if (this.refuses) throw new Error('Notifications are refused.');
    return this.token;
  }

  onNotification(listener: (notice: Notice) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  emit(notice: Notice): void {
    this.listeners.forEach((listener) => listener(notice));
  }
}
