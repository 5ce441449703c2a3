import { startTransition, useState, type ReactElement } from 'react';
import { SearchField } from '@/components/ui/SearchField';
import { useFoundationText } from '@/i18n/foundations';

/** Holds the typed text itself, so that a key redraws the field at once and the list only once, after it. */
export function DirectorySearch({ onSearch }: { onSearch: (typed: string) => void }): ReactElement {
  const t = useFoundationText();
  const [typed, setTyped] = useState('');
  const change = (text: string): void => {
    setTyped(text);
    startTransition(() => onSearch(text));
  };
  return <SearchField value={typed} onChangeText={change} placeholder={t('search')} />;
}
