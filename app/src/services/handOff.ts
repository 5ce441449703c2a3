import { setStringAsync } from 'expo-clipboard';
import { Linking, Platform } from 'react-native';
import { toast } from '@/components/ui/overlays';
import { useHandOffText } from '@/i18n/handOff';

export function openLink(url: string): Promise<void> {
  return Linking.openURL(url).catch(() => toast(useHandOffText.t('noApp'), 'danger'));
}

/** Offices write their number with an extension or a second line after it; only the first is dialled. */
export function callPhone(written: string): Promise<void> {
  const digits = written.replace(/[\s().-]/g, '');
  return openLink(`tel:${/\+90\d{10}|0[1-9]\d{9}|\+?\d+/.exec(digits)?.[0] ?? ''}`);
}

export const writeMail = (address: string): Promise<void> => openLink(`mailto:${encodeURI(address)}`);

export function openMap(address: string): Promise<void> {
  const search = Platform.select({
    ios: 'maps://?q=',
    android: 'geo:0,0?q=',
    default: 'https://www.google.com/maps/search/?api=1&query=',
  });
  return openLink(search + encodeURIComponent(address.replace(/\s+/g, ' ')));
}

export async function copyText(text: string, confirmation = useHandOffText.t('copied')): Promise<void> {
  if (await setStringAsync(text).catch(() => false)) toast(confirmation);
  else toast(useHandOffText.t('copyFailed'), 'danger');
}
