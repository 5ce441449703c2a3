import { Share } from 'react-native';

export async function shareLink(title: string, url: string): Promise<void> {
  // Android shares only `message`, so the link travels in it.
  await Share.share({ title, message: `${title}\n${url}` });
}
