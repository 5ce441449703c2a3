import { startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';
import { addToCalendar } from '@/services/calendar';

const mockUrl = 'https://burs.example.org/calendars/token';

jest.mock('@/services/api', () => ({ api: { getCalendarLink: async () => ({ url: mockUrl }) } }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  Directory: class {
    create() {}
  },
  File: class {
    static downloadFileAsync = async (url) => ({ contentUri: `content://copy-of/${url}` });
  },
}));

test('the calendar file goes to Safari on iOS, and to a calendar app on Android', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  await addToCalendar('application');
  const opened = {
    links: jest.mocked(Linking.openURL).mock.calls,
    intents: jest.mocked(startActivityAsync).mock.calls,
  };
  const view = [
    'android.intent.action.VIEW',
    { data: `content://copy-of/${mockUrl}`, type: 'text/calendar', flags: 1 },
  ];
  expect(opened).toEqual(Platform.OS === 'ios' ? { links: [[mockUrl]], intents: [] } : { links: [], intents: [view] });
});
