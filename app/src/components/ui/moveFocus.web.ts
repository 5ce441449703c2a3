import type { View } from 'react-native';

/** Takes the keyboard, and with it the screen reader, to a part of the page: to its first control, if it has one. */
export function moveFocus(view: View): void {
  const part = view as unknown as HTMLElement;
  if (part.contains(document.activeElement)) return;
  const find = (selector: string): HTMLElement | null => part.querySelector(selector);
  (find('[role=radio][aria-checked=true]') ?? find('[tabindex="0"]') ?? part).focus({ preventScroll: true });
}
