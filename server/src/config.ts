import path from 'node:path';
import * as z from 'zod';

/** Stops the start. Its message is one line that tells the operator what to do. */
export class StartError extends Error {}

export interface Config {
  port: number;
  host: string;
  /** No trailing slash. Without PUBLIC_URL it is the address that the server listens on. */
  publicUrl: string;
  hasPublicUrl: boolean;
  dataDir: string;
  databaseUrl: string | undefined;
  smtpUrl: string | undefined;
  mailFrom: string;
  secretKey: string | undefined;
  /** How many reverse proxies stand in front of the server. */
  trustProxy: number;
  allowedOrigins: string[];
  logLevel: string;
  /** Keeps the embedded database in memory, for tests. */
  inMemory: boolean;
  /** Whether this process runs the scheduled jobs. */
  jobs: boolean;
  passwordCost: number;
}

const wholeNumber = (most: number, error: string): z.ZodType<number> =>
  z.string().regex(/^\d+$/, error).transform(Number).pipe(z.number().max(most, error));

const origin = (error: string): z.ZodType<string, string> =>
  z
    .url({ protocol: /^https?$/, error })
    .transform((text) => new URL(text))
    .refine((url) => url.pathname === '/', error)
    .transform((url) => url.origin);

const logLevels = ['info', 'warn', 'error', 'silent'] as const;

const settings = z.object({
  PORT: wholeNumber(65535, 'a number from 0 to 65535').default(3000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: origin('an address with no path, like https://burs.example.org').optional(),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'a URL like postgres://user:password@host/database')
    .optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'a URL like smtps://user:password@host:465' }).optional(),
  MAIL_FROM: z.string().includes('@', 'an address like burs@example.org').optional(),
  SECRET_KEY: z.string().min(32, 'at least 32 random characters').optional(),
  TRUST_PROXY: wholeNumber(10, 'the number of reverse proxies in front of the server, such as 1').default(0),
  ALLOWED_ORIGINS: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .pipe(z.array(origin('a comma-separated list of origins like https://burs.example.org')))
    .default([]),
  LOG_LEVEL: z.enum(logLevels, `one of ${logLevels.join(', ')}`).default('info'),
});

export function localUrl(host: string, port: number): string {
  const name = host === '0.0.0.0' || host === '::' ? '127.0.0.1' : host;
  return `http://${name.includes(':') ? `[${name}]` : name}:${port}`;
}

export function loadConfig(env: Record<string, string | undefined>): Config {
  const given = Object.entries(env).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : []));
  const result = settings.safeParse(Object.fromEntries(given));
  if (!result.success) {
    throw new StartError(
      result.error.issues.map((issue) => `Set ${String(issue.path[0])} to ${issue.message}.`).join(' '),
    );
  }
  const set = result.data;
  return {
    port: set.PORT,
    host: set.HOST,
    publicUrl: set.PUBLIC_URL ?? localUrl(set.HOST, set.PORT),
    hasPublicUrl: set.PUBLIC_URL !== undefined,
    dataDir: path.resolve(set.DATA_DIR),
    databaseUrl: set.DATABASE_URL,
    smtpUrl: set.SMTP_URL,
    mailFrom:
      set.MAIL_FROM ?? `Scholarship Tracker <no-reply@${new URL(set.PUBLIC_URL ?? 'http://localhost').hostname}>`,
    secretKey: set.SECRET_KEY,
    trustProxy: set.TRUST_PROXY,
    allowedOrigins: set.ALLOWED_ORIGINS,
    logLevel: set.LOG_LEVEL,
    inMemory: false,
    jobs: true,
    passwordCost: 10,
  };
}
