import {
  awaitsDecision,
  foldText,
  isClosingSoon,
  periodState,
  sortKey,
  type DirectoryEntry,
  type Instant,
  type PeriodState,
  type Status,
} from '@scholarship/domain';
import Fuse from 'fuse.js';
import type { Standing } from '../useStandings';

export const directoryFilters = ['all', 'open', 'closingSoon', 'openingSoon', 'followed'] as const;
export type DirectoryFilter = (typeof directoryFilters)[number];

type ListedPeriod = DirectoryEntry['periods'][number];

export interface Listing {
  foundation: DirectoryEntry;
  state: PeriodState;
  /** The open period that closes first, or else the next to open. One that anyone may apply to goes before a renewal. */
  period?: ListedPeriod;
  matches: Record<DirectoryFilter, boolean>;
}

const byText = (a: string, b: string): number => (a < b ? -1 : Number(a > b));

function toListing(foundation: DirectoryEntry, now: Instant): Listing {
  const first = (state: PeriodState, day: 'opensAt' | 'closesAt'): ListedPeriod | undefined =>
    foundation.periods
      .filter((period) => periodState(period, now) === state)
      .sort((a, b) => Number(b.type === 'new') - Number(a.type === 'new') || byText(a[day], b[day]))[0];
  const open = first('open', 'closesAt');
  const upcoming = first('upcoming', 'opensAt');
  const period = open ?? upcoming;
  return {
    foundation,
    period,
    state: period ? periodState(period, now) : 'closed',
    matches: {
      all: true,
      open: Boolean(open),
      closingSoon: Boolean(open && isClosingSoon(open, now)),
      openingSoon: Boolean(upcoming),
      followed: foundation.following,
    },
  };
}

/** The student's status for a row. Beside a new period, an earlier one's outcome would read as if they had applied. */
export function statusAt({ foundation, period }: Listing, standings: Standing[]): Status | undefined {
  const here = standings.filter((standing) => standing.foundation.id === foundation.id);
  const current = here.find((standing) => foundation.periods.some(({ id }) => id === standing.period.id));
  return (current ?? here.find(({ status }) => !period || awaitsDecision(status)))?.status;
}

function orderKey({ foundation, state, period }: Listing): string {
  const urgency = !period ? '2' : state === 'open' ? `0${period.closesAt}` : `1${period.opensAt}`;
  return urgency + sortKey(foundation.name);
}

/** Orders and indexes the foundations once, and returns the search to run on each keystroke. */
export function indexDirectory(
  foundations: DirectoryEntry[],
  now: Instant,
): (typed: string, filter: DirectoryFilter) => Listing[] {
  const listings = foundations
    .map((foundation) => toListing(foundation, now))
    .map((listing) => ({ listing, key: orderKey(listing) }))
    .sort((a, b) => byText(a.key, b.key))
    .map(({ listing }) => listing);
  const names = listings.map((listing) => foldText(listing.foundation.name));
  const fuse = new Fuse(names, { threshold: 0.34, ignoreLocation: true });

  // A keystroke changes one word, so the others' matches are kept. Only a word that no name holds is taken as misspelt.
  const known = new Map<string, Set<Listing>>();
  const matchesOf = (word: string): Set<Listing> => {
    let matches = known.get(word);
    if (!matches) {
      const exact = listings.filter((_, index) => names[index].includes(word));
      matches = new Set(exact.length > 0 ? exact : fuse.search(word).map(({ refIndex }) => listings[refIndex]));
      known.set(word, matches);
    }
    return matches;
  };

  // The first word gives the order: by deadline where it is spelt right, and otherwise the nearest miss first.
  const find = (query: string): Listing[] => {
    const [first, ...others] = query.split(' ').map(matchesOf);
    return [...first].filter((listing) => others.every((matches) => matches.has(listing)));
  };

  return (typed, filter) => {
    const query = foldText(typed);
    return (query ? find(query) : listings).filter((listing) => listing.matches[filter]);
  };
}
