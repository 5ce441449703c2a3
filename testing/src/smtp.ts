import type { Letter } from '@scholarship/server/mail/queue';
import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { freePort } from './freePort';
import { parseLetter } from './outbox';

export interface Smtp {
  url: string;
  receivedBy(address: string): Letter[];
  start(): Promise<void>;
  stop(): Promise<void>;
}

type Done = (error?: Error | null, result?: object) => void;

const password = 'p@ss';
const unknownUser = (address: string): Error =>
  Object.assign(new Error(`5.1.1 <${address}> is unknown`), { responseCode: 550 });

/** A mail server on loopback. It asks for a password, and knows every address but those that start with `nobody`. */
export async function startSmtp(): Promise<Smtp> {
  const port = await freePort();
  const received: Letter[] = [];
  const options = {
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth: (given: { username: string; password: string }, _session: unknown, done: Done) =>
      done(given.password === password ? null : new Error('wrong password'), { user: given.username }),
    onRcptTo: ({ address }: { address: string }, _session: unknown, done: Done) =>
      done(address.startsWith('nobody') ? unknownUser(address) : null),
    onData: (stream: NodeJS.ReadableStream, _session: unknown, done: Done) =>
      parseLetter(stream).then((letter) => {
        received.push(letter);
        done();
      }, done),
  };

  let server: SMTPServer;
  const smtp: Smtp = {
    url: `smtp://mailer:${encodeURIComponent(password)}@127.0.0.1:${port}`,
    receivedBy: (address) => received.filter(({ to }) => to === address),
    start: async () => {
      // A sender that is killed resets its connections.
      server = new SMTPServer(options).on('error', () => undefined);
      await once(server.listen(port, '127.0.0.1'), 'listening');
    },
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
  await smtp.start();
  return smtp;
}
