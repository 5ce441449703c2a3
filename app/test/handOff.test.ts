import { setStringAsync } from 'expo-clipboard';
import { Linking, Platform, Share } from 'react-native';
import { toast } from '@/components/ui/overlays';
import { callPhone, copyText, openMap, writeMail } from '@/services/handOff';
import { shareLink } from '@/services/share';

jest.mock('@/components/ui/overlays', () => ({ toast: jest.fn() }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const openURL = jest.spyOn(Linking, 'openURL');
beforeEach(() => openURL.mockReset().mockResolvedValue(true));

test.each([
  ['0 (312) 000 00 00', 'tel:03120000000'],
  ['+90 312 000 00 00 / 114', 'tel:+903120000000'],
  ['0312 000 00 00 - 0312 000 00 01', 'tel:03120000000'],
  ['444 0 000', 'tel:4440000'],
])('%s is dialled as %s', async (written, url) => {
  await callPhone(written);
  expect(openURL).toHaveBeenCalledWith(url);
});

test('an address goes whole to the phone’s own maps', async () => {
  await openMap('Örnek Sok. #1 & 2\nAnkara');
  const scheme = Platform.OS === 'ios' ? 'maps://?q=' : 'geo:0,0?q=';
  expect(openURL).toHaveBeenCalledWith(`${scheme}%C3%96rnek%20Sok.%20%231%20%26%202%20Ankara`);
});

test('a device with no app for the link says so', async () => {
  openURL.mockRejectedValue(new Error('No activity found'));
  await callPhone('0312 000 00 00');
  expect(toast).toHaveBeenCalledWith('No app on this device can open that.', 'danger');
});

test('a mail opens with its recipient', async () => {
  await writeMail("burs+o'dtu@example.org");
  expect(openURL).toHaveBeenCalledWith("mailto:burs+o'dtu@example.org");
});

test('a shared link travels in the message, which is all that Android passes on', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await shareLink('Işık Vakfı', 'https://burs.example.org/app/foundations/1');
  expect(share.mock.calls[0][0].message).toBe('Işık Vakfı\nhttps://burs.example.org/app/foundations/1');
});

test('copying says whether it worked', async () => {
  jest.mocked(setStringAsync).mockResolvedValueOnce(true).mockRejectedValueOnce(new Error('No clipboard'));
  await copyText('Örnek Sok. 1');
  expect(setStringAsync).toHaveBeenCalledWith('Örnek Sok. 1');
  expect(toast).toHaveBeenLastCalledWith('Copied');
  await copyText('Örnek Sok. 1');
  expect(toast).toHaveBeenLastCalledWith('It could not be copied.', 'danger');
});
