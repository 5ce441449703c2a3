import type { Notice } from '@scholarship/domain';

/** The app's `PushChannel`, emitting on demand. */
export class FakePushChannel {
  /** Holds back registration and each notice. */
  delayMs = 0;
  /** Thrown by `register`: a denied permission, a 403 or a 409. */
  refusal?: Error;
  readonly token = 'fake-push-token';
  private readonly listeners = new Set<(notice: Notice) => void>();
  private held?: Notice[];

  async register(): Promise<string> {
    if (this.delayMs) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    if (this.refusal) throw this.refusal;
    return this.token;
  }

  onNotification(listener: (notice: Notice) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  emit(notice: Notice): void {
    const deliver = (): void => this.listeners.forEach((listener) => listener(notice));
    if (this.held) this.held.push(notice);
    else if (this.delayMs) setTimeout(deliver, this.delayMs);
    else deliver();
  }

  /** Drops the connection. Notices wait until the returned function restores it. */
  drop(): () => void {
    const held = (this.held ??= []);
    return () => {
      this.held = undefined;
      held.splice(0).forEach((notice) => this.emit(notice));
    };
  }
}
