import { afterAll, beforeAll } from '@jest/globals';
import { sortKey, type Instant, type Role, type SignedIn } from '@scholarship/domain';
import { eventually } from '@scholarship/testing/eventually';
import { readOutbox } from '@scholarship/testing/outbox';
import { openSocket, type TestSocket } from '@scholarship/testing/socket';
import { createAccount } from '../../src/accounts/users';
import type { Config } from '../../src/config';
import type { Context } from '../../src/context';
import { foundations } from '../../src/db/schema/foundations';
import { mailQueue } from '../../src/db/schema/mail';
import { found } from '../../src/http/refusal';
import type { Letter } from '../../src/mail/queue';
import { startServer, type RunningServer } from '../../src/server';
import { createClient, type Client } from './client';
import { freshConfig, postgresUrl } from './config';

export { createClient, type Answer, type Client } from './client';
export { freshConfig, postgresUrl } from './config';
export { eventually } from '@scholarship/testing/eventually';
export { socketUrl, type TestSocket } from '@scholarship/testing/socket';

export const password = 'yalnız test için';

export interface Person extends Client, SignedIn {}

/** Follows the real time until it is set, and then stands still. */
class Clock {
  private fixed: number | undefined;
  now = (): Date => new Date(this.fixed ?? Date.now());
  set = (instant: Instant): void => void (this.fixed = new Date(instant).getTime());
  advance = (ms: number): void => this.set(this.now().getTime() + ms);
  reset = (): void => void (this.fixed = undefined);
}

export class TestServer {
  readonly clock = new Clock();
  url!: string;
  ctx!: Context;
  /** A client with no session. */
  guest!: Client;
  private made = 0;
  private config!: Config;
  private servers: RunningServer[] = [];
  private removeData?: () => Promise<void>;

  async start(overrides?: Partial<Config>): Promise<this> {
    const { config, remove } = await freshConfig(overrides);
    this.config = config;
    this.removeData = remove;
    ({ url: this.url, ctx: this.ctx } = await this.launch());
    this.guest = createClient(this.url);
    return this;
  }

  /** Leaves the data, for another process to open. */
  async stopServers(): Promise<void> {
    await Promise.all(this.servers.map((server) => server.stop()));
  }

  async stop(): Promise<void> {
    await this.stopServers();
    await this.removeData?.();
  }

  private async launch(): Promise<RunningServer> {
    const server = await startServer(this.config, { now: this.clock.now });
    this.servers.push(server);
    return server;
  }

  /** A second server on the same PostgreSQL. The embedded database has only the one. */
  sibling = async (): Promise<{ url: string; ctx: Context }> => (postgresUrl ? this.launch() : this);

  as = (signedIn: SignedIn, url = this.url): Person => ({ ...signedIn, ...createClient(url, signedIn.token) });

  private async person(role: Role, foundationId?: string): Promise<Person> {
    const { ctx } = this;
    const number = ++this.made;
    const account = { email: `${role}${number}@example.com`, fullName: `Test ${role} ${number}`, role, foundationId };
    const passwordHash = await ctx.passwords.hash(password);
    return this.as(await createAccount(ctx, ctx.db, { ...account, passwordHash, language: 'en' }));
  }

  student = (): Promise<Person> => this.person('student');
  moderator = (): Promise<Person> => this.person('moderator');

  /** At the given foundation, or at a new one. */
  staff = async (at?: string | null): Promise<Person & { foundationId: string }> => {
    const foundationId = at ?? (await this.foundation());
    return { ...(await this.person('staff', foundationId)), foundationId };
  };

  private async foundation(): Promise<string> {
    const name = `Deneme Vakfı ${++this.made}`;
    return found(
      (
        await this.ctx.db
          .insert(foundations)
          .values({ name, nameKey: sortKey(name) })
          .returning()
      )[0],
    ).id;
  }

  mailSent = (): Promise<boolean> =>
    eventually('the mail queue to empty', async () => (await this.ctx.db.$count(mailQueue)) === 0);

  /** Mail sent so far, oldest first. */
  mails = (to?: string): Promise<Letter[]> => this.mailSent().then(() => readOutbox(this.ctx.config.dataDir, to));

  /** The 6-digit code, or the invite token, in the newest mail to an address. */
  mailedCode = async (to: string): Promise<string> => found((await this.mails(to)).at(-1)?.text.match(/\b\d{6}\b/))[0];
  mailedInvite = async (to: string): Promise<string> =>
    found((await this.mails(to)).at(-1)?.text.match(/(?<=\/invite\/)\S+/))[0];

  socket = (person: { token: string }, url = this.url): Promise<TestSocket> => openSocket(url, person.token);
}

/** One real server for the tests of this file or `describe`. */
export function useServer(overrides?: Partial<Config>): TestServer {
  const server = new TestServer();
  beforeAll(async () => void (await server.start(overrides)), 120_000);
  afterAll(() => server.stop(), 60_000);
  return server;
}
