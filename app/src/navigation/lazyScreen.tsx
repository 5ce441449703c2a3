import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { ScreenFailure } from '@/components/shell/ScreenFailure';
import { ScreenLoading } from '@/components/shell/ScreenLoading';
import { ScreenBoundary } from '@/components/shell/ScreenBoundary';
import { useOnline } from '@/hooks/useOnline';
import type { ScreenEntry } from './entry';
import { reloadIfOutdated } from './reloadIfOutdated';

type AnyScreen = ComponentType<object>;

const loaded = new Map<ScreenEntry, AnyScreen>();
const wrappers = new Map<ScreenEntry, AnyScreen>();

export async function loadScreen(entry: ScreenEntry): Promise<void> {
  loaded.set(entry, (await entry.load()).default as AnyScreen);
}

// React.lazy keeps a failed download for good, and here a later attempt has to work.
function LazyScreen({ entry, props }: { entry: ScreenEntry; props: object }): ReactElement {
  const online = useOnline();
  const [attempt, setAttempt] = useState(0);
  const [state, setState] = useState<{ Screen?: AnyScreen; failed?: boolean }>({ Screen: loaded.get(entry) });
  const { Screen, failed } = state;

  useEffect(() => {
    if (Screen) return;
    loadScreen(entry).then(
      () => setState({ Screen: loaded.get(entry) }),
      (error: unknown) => {
        console.warn(error);
        setState({ failed: true });
        reloadIfOutdated().catch(console.warn);
      },
    );
  }, [Screen, attempt, entry, online]);

  if (!Screen) return failed ? <ScreenFailure onRetry={() => setAttempt(attempt + 1)} /> : <ScreenLoading />;
  return (
    <ScreenBoundary>
      <Screen {...props} />
    </ScreenBoundary>
  );
}

/** The same component on every call, as a navigator needs. */
export function componentOf(entry: ScreenEntry): AnyScreen {
  const wrapper = wrappers.get(entry) ?? ((props: object): ReactElement => <LazyScreen entry={entry} props={props} />);
  wrappers.set(entry, wrapper);
  return wrapper;
}
