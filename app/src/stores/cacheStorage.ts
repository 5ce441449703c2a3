import AsyncStorage from '@react-native-async-storage/async-storage';

// Android gives AsyncStorage 6 MB in all and about 2 MB a value, and the drafts must always find room.
const mostCharacters = 1_500_000;
const mostPerReply = 700_000;
const prefix = 'cache:';

interface Stored {
  at: number;
  data: unknown;
}

/** The length of each stored reply, oldest first. */
const lengths = new Map<string, number>();

const storedKeys = async (): Promise<string[]> =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

/** Reads one user's replies, and erases those that an expired session of someone else left behind. */
export async function loadReplies(userId: string): Promise<[key: string, data: unknown][]> {
  const own = `${prefix}${userId}:`;
  const keys = await storedKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => !key.startsWith(own)));
  const rows = await AsyncStorage.multiGet(keys.filter((key) => key.startsWith(own)));
  const replies = rows
    .flatMap(([key, text]) => (text ? [{ key, length: text.length, ...(JSON.parse(text) as Stored) }] : []))
    .sort((a, b) => a.at - b.at);
  lengths.clear();
  for (const { key, length } of replies) lengths.set(key, length);
  return replies.map(({ key, data }) => [key.slice(own.length), data]);
}

/** Stores a reply, or removes it when `data` is undefined. The oldest replies make room. */
export async function storeReply(userId: string, key: string, data: unknown): Promise<void> {
  const storageKey = `${prefix}${userId}:${key}`;
  const text = JSON.stringify({ at: Date.now(), data } satisfies Stored);
  lengths.delete(storageKey);
  if (data === undefined || text.length > mostPerReply) return AsyncStorage.removeItem(storageKey);

  lengths.set(storageKey, text.length);
  let total = [...lengths.values()].reduce((sum, length) => sum + length);
  const evicted: string[] = [];
  for (const [oldest, length] of lengths) {
    if (total <= mostCharacters) break;
    total -= length;
    lengths.delete(oldest);
    evicted.push(oldest);
  }
  await Promise.all([...evicted.map((old) => AsyncStorage.removeItem(old)), AsyncStorage.setItem(storageKey, text)]);
}

export async function eraseReplies(): Promise<void> {
  lengths.clear();
  await AsyncStorage.multiRemove(await storedKeys());
}
