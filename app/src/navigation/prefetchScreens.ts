import type { ScreenEntry } from './entry';

/** A phone's bundle already holds every screen. */
export const prefetchScreens =
  (_screens: ScreenEntry[]): (() => void) =>
  () =>
    undefined;
