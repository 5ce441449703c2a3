import type { Language } from '@scholarship/domain';
import type { ReactElement } from 'react';
import { Segmented } from '@/components/ui/Segmented';
import { setLanguage, useLanguage } from '@/i18n/language';
import { useShellText } from '@/i18n/shell';

const options: { value: Language; label: string }[] = [
  { value: 'tr', label: 'Türkçe' },
  { value: 'en', label: 'English' },
];

export function LanguageSwitch(): ReactElement {
  const t = useShellText();
  return <Segmented label={t('language')} options={options} value={useLanguage()} onChange={setLanguage} />;
}
