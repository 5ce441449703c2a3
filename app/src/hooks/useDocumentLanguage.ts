import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useLanguage } from '@/i18n/language';

/** A browser's screen reader picks its voice by the page's language. */
export function useDocumentLanguage(): void {
  const language = useLanguage();
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);
}
