import { useSyncExternalStore } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useLargeText } from '@/components/ui/useLargeText';

function subscribe(onChange: () => void): () => void {
  const listeners = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => listeners.forEach((listener) => listener.remove());
}

/** What may stay pinned around the questions without crowding them out. */
export function useRoom(): { pinned: boolean; subtitle: boolean; stepper: boolean } {
  const keyboard = useSyncExternalStore(subscribe, () => Keyboard.isVisible());
  const { height } = useWindowDimensions();
  const pinned = !useLargeText();
  return { pinned, subtitle: pinned && !keyboard && height >= 640, stepper: !pinned || !keyboard };
}
