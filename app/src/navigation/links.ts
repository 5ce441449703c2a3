import type { User } from '@scholarship/domain';
import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type InitialState,
  type LinkingOptions,
  type NavigationState,
} from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { Linking } from 'react-native';
import { useSession } from '@/stores/session';
import type { Audience, ScreenEntry } from './entry';
import { screensOf } from './registry';
import type { ScreenParams, StackParams } from './types';

type Options = LinkingOptions<StackParams>;
type LinkState = ReturnType<typeof getStateFromPath>;

/** A link that waits for someone who can open it. */
let waiting: string | undefined;
/** Where the signed-in user is, to bring them back there after their session expires. */
let place: { userId: string; path: string } | undefined;

const pathIn = (url: string): string | undefined => /\/app\/.+/.exec(url)?.[0];
const pathsOf = (screens: ScreenEntry[]): Record<string, string> =>
  Object.fromEntries(screens.map(({ name, path }) => [name, path]));

function configOf(audience: Audience): Options['config'] {
  const { tabs, stack } = screensOf(audience);
  return audience === 'guest'
    ? { path: 'app', initialRouteName: 'SignIn', screens: pathsOf(stack) }
    : { path: 'app', initialRouteName: 'Tabs', screens: { ...pathsOf(stack), Tabs: { screens: pathsOf(tabs) } } };
}

function stateOf(path: string | undefined, audience: Audience): LinkState {
  try {
    return path ? getStateFromPath(path, configOf(audience)) : undefined;
  } catch {
    // A link cut off in the middle of an escape sequence.
    return undefined;
  }
}

/** A link that needs an account leads to Sign in, whose own link carries it through a reload. */
function guestStateOf(path: string | undefined): NonNullable<LinkState> {
  const state = stateOf(path, 'guest');
  const next = state ? (findFocusedRoute(state)?.params as ScreenParams['SignIn'])?.next : path;
  if (next || path === waiting) waiting = next;
  return state ?? { routes: [{ name: 'SignIn', params: next ? { next } : undefined }] };
}

export function openAfterSwitch(path: string | undefined): void {
  waiting = path;
}

export async function readLaunchLink(): Promise<void> {
  waiting = pathIn((await Linking.getInitialURL()) ?? '');
}

/** The first screens for someone who has just arrived, signed in or signed out. */
export function takeInitialState(user: User | null): InitialState {
  if (!user) {
    if (!useSession.getState().expired) place = undefined;
    return guestStateOf(waiting);
  }
  const path = waiting ?? (place?.userId === user.id ? place.path : undefined);
  waiting = undefined;
  return stateOf(path, user.role) ?? { routes: [{ name: 'Tabs' }] };
}

export function rememberPlace(user: User | null, state: NavigationState | undefined): void {
  if (user && state) place = { userId: user.id, path: getPathFromState(state, configOf(user.role)) };
}

export const linkingFor = (audience: Audience): Options => ({
  prefixes: [createURL('/')],
  config: configOf(audience),
  getStateFromPath: (link) => {
    const path = pathIn(`/${link}`);
    return audience === 'guest' ? guestStateOf(path) : stateOf(path, audience);
  },
});
