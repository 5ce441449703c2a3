import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useInView } from '@/hooks/useInView';

/** Has VoiceOver or TalkBack say `text` when it appears or changes. A browser goes by the element's role instead. */
export function useAnnouncement(text: string | null | undefined | false): void {
  const inView = useInView();
  useEffect(() => {
    if (text && inView) AccessibilityInfo.announceForAccessibility(text);
  }, [inView, text]);
}
