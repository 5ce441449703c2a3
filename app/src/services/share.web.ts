import { useHandOffText } from '@/i18n/handOff';
import { copyText } from './handOff';

export const shareLink = (_title: string, url: string): Promise<void> => copyText(url, useHandOffText.t('linkCopied'));
