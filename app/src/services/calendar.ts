import { Platform } from 'react-native';
import { api } from './api';
import { openFile, viewFile } from './files/openFile';
import { openLink } from './handOff';

/** Hands the interview's calendar file to whatever the device adds events with. */
export async function addToCalendar(applicationId: string): Promise<void> {
  const { url } = await api.getCalendarLink({ params: { id: applicationId } });
  const file = { url, fileName: 'interview.ics', mimeType: 'text/calendar' };
  // The iOS share sheet does not offer Calendar, but Safari does.
  if (Platform.OS === 'ios') await openLink(url);
  else if (Platform.OS === 'android') await viewFile(file);
  else await openFile(file);
}
