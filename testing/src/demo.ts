import { demoAccounts } from '@scholarship/server/demo/accounts';
import { samplePdf } from '@scholarship/server/demo/files';
import { runningAt, startCommand, type Command } from './command';
import { mailed } from './outbox';
import { createScenes, testPassword, type Scenes, type Site } from './scenes';

export type Demo = Site & Scenes & Pick<Command, 'output' | 'stop'>;

/** The real `demo` command on a free port. Its accounts sign in with `testPassword`. */
export async function startDemo(dataDir: string): Promise<Demo> {
  const { printed, output, stop } = startCommand(['demo'], { DATA_DIR: dataDir, DEMO_PASSWORD: testPassword });
  const site: Site = {
    url: await printed(runningAt),
    fetch,
    moderatorEmail: demoAccounts.moderator.email,
    mailed: (address, pattern) => mailed(dataDir, address, pattern),
    pdf: samplePdf,
  };
  return { ...site, ...createScenes(site), output, stop };
}
