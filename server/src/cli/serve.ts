import { firstModeratorLink } from '../accounts/invites';
import { StartError, type Config } from '../config';
import { startServer } from '../server';
import { sayWhereMailGoes, stopOnSignal } from './running';

const isThisMachine = (url: string): boolean => /^(localhost|127(\.\d+){3}|\[::1\])$/.test(new URL(url).hostname);

export async function serve(config: Config): Promise<void> {
  if (config.hasPublicUrl && !isThisMachine(config.publicUrl) && !config.smtpUrl) {
    throw new StartError(
      'Set SMTP_URL: with a public PUBLIC_URL, invites and password resets must reach people by mail.',
    );
  }
  const { url, ctx, stop } = await startServer(config);
  stopOnSignal(stop);
  const link = await firstModeratorLink(ctx);
  console.log(`Scholarship Tracker is running at ${url}`);
  sayWhereMailGoes(config);
  if (link) console.log(`There is no moderator yet. This link creates the first one, once:\n${link}`);
}
