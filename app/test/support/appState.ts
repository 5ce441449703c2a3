import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(state: AppStateStatus) => void>();

/** Lets the file's tests move the app to the background and back. */
export function withAppState(): (state: AppStateStatus) => void {
  beforeEach(() => {
    jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
      listeners.add(listener);
      return { remove: () => void listeners.delete(listener) };
    });
  });
  return (state) => [...listeners].forEach((listener) => listener(state));
}
