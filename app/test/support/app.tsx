import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SignedIn } from '@scholarship/domain';
import { startStandIn, type StandIn } from '@scholarship/testing/standIn';
import { cleanupAsync, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { container } from '@/navigation/container';
import { setOnline } from '@/services/connection';
import type { PushChannel } from '@/services/push/PushChannel';
import { closeCache } from '@/stores/cache';
import { startSession, useSession, wipeSession } from '@/stores/session';
import App from '../../App';
import { network } from './network';
import { phone } from './notifications';

/** Runs a stand-in API for the file's tests, and hands each test a phone with nothing on it. */
export function withStandIn(): StandIn {
  const standIn = {} as StandIn;
  beforeAll(async () => {
    Object.assign(standIn, await startStandIn());
    Object.assign(network, { url: standIn.url, started: true });
  });
  afterEach(async () => {
    await cleanupAsync();
    await standIn.reset();
    await wipeSession(useSession.getState().user?.id ?? '');
    await AsyncStorage.clear();
    phone.reset();
    setOnline(true);
  });
  afterAll(() => standIn.stop());
  return standIn;
}

interface Launch {
  /** Signs this account in first. Without it, the app starts from what the phone holds. */
  as?: SignedIn;
  /** The link that opens the app, after `/app/`. */
  link?: string;
  pushChannel?: PushChannel;
}

/** Starts the whole app, closing it first if it runs. */
export async function launchApp({ as, link, pushChannel }: Launch = {}): Promise<typeof screen> {
  await cleanupAsync();
  if (as) await startSession({ token: as.token, user: as.user });
  useSession.setState({ user: null, token: null, expired: null });
  closeCache();
  jest.mocked(Linking.getInitialURL).mockResolvedValue(link ? `scholarship://app/${link}` : null);
  render(<App pushChannel={pushChannel} />);
  await waitFor(() => expect(container.isReady()).toBe(true));
  return screen;
}
