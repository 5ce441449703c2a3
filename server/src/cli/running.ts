import type { Config } from '../config';
import { outboxDir } from '../mail/transport';

/** Finishes the requests in flight on SIGTERM or Ctrl+C. npm passes a terminal's Ctrl+C on again, so repeats are ignored. */
export function stopOnSignal(stop: () => Promise<void>): void {
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.on(signal, () => (stopping ??= stop().then(() => process.exit(0))));
  }
}

export function sayWhereMailGoes(config: Config): void {
  if (!config.smtpUrl)
    console.log(`SMTP_URL is not set, so each mail is written as a file to ${outboxDir(config.dataDir)}`);
}
