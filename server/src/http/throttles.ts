import { limits, type Wording } from '@scholarship/domain';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../db/database';
import { digest, type Keys } from '../keys';
import { Refusal } from './refusal';

// Guesses are counted by account and network address together, so that a stranger cannot lock anyone out.
const rules = {
  passwordGuess: { points: 10, duration: 15 * 60 },
  resetRequest: { points: 10, duration: 3600 },
  resetGuess: { points: 30, duration: 3600 },
  /** By network address alone: a whole campus may share one. */
  signUp: { points: 5000, duration: 3600 },
  invite: { points: 50, duration: 3600 },
  chatCode: { points: 10, duration: 3600 },
  chatMessage: { points: limits.chatMessagesPerMinute, duration: 60 },
};
type ThrottleName = keyof typeof rules;

export interface Throttles {
  /** Counts one use, or refuses with 429. Not for use inside a transaction. */
  spend: (name: ThrottleName, ...who: string[]) => Promise<void>;
  clear: (name: ThrottleName, ...who: string[]) => Promise<void>;
}

function wording(name: ThrottleName, seconds: number): Wording {
  if (name === 'chatMessage') {
    return {
      tr: `Dakikada en çok ${limits.chatMessagesPerMinute} mesaj gönderebilirsiniz. Biraz bekleyin.`,
      en: `You can send at most ${limits.chatMessagesPerMinute} messages a minute. Wait a moment.`,
    };
  }
  const minutes = Math.ceil(seconds / 60);
  return {
    tr: `Çok fazla deneme yapıldı. ${minutes} dakika sonra yeniden deneyin.`,
    en: `Too many attempts. Try again in ${minutes} min.`,
  };
}

/** The counts live in the database, so they hold across processes and restarts. */
export function createThrottles(database: Database, keys: Keys): Throttles {
  const storeClient = {
    query: ({ text, values }: { text: string; values: unknown[] }) => database.query(text, values),
  };
  const limiter = (name: ThrottleName): RateLimiterPostgres =>
    new RateLimiterPostgres({
      ...rules[name],
      keyPrefix: name,
      storeClient,
      storeType: 'pool',
      tableName: 'throttles',
      tableCreated: true,
      clearExpiredByTimeout: false,
    });

  return {
    spend: async (name, ...who) => {
      try {
        await limiter(name).consume(digest(keys, ...who));
      } catch (outcome) {
        if (!(outcome instanceof RateLimiterRes)) throw outcome;
        const retryAfter = Math.max(1, Math.ceil(outcome.msBeforeNext / 1000));
        throw new Refusal(429, 'too_many', wording(name, retryAfter), { retryAfter });
      }
    },
    clear: async (name, ...who) => void (await limiter(name).delete(digest(keys, ...who))),
  };
}
