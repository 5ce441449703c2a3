import { AccessibilityInfo, Keyboard, Platform } from 'react-native';
import { create } from 'zustand';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

interface Overlays {
  question: (Question & { answer: (agreed: boolean) => void }) | null;
  toast: { message: string; tone?: 'danger'; until: number } | null;
  /** Mounted hosts, topmost last. */
  hosts: string[];
}

export const useOverlays = create<Overlays>(() => ({ question: null, toast: null, hosts: [] }));

export function confirm(question: Question): Promise<boolean> {
  // In a browser this would blur the field, which gets the focus back after the answer.
  if (Platform.OS !== 'web') Keyboard.dismiss();
  useOverlays.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (agreed: boolean): void => {
      useOverlays.setState({ question: null });
      resolve(agreed);
    };
    useOverlays.setState({ question: { ...question, answer } });
  });
}

export function toast(message: string, tone?: 'danger'): void {
  useOverlays.setState({ toast: { message, tone, until: Date.now() + (tone ? 7000 : 3500) } });
  AccessibilityInfo.announceForAccessibility(message);
}
