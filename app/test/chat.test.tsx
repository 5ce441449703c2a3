import { NodeWebSocket } from '@scholarship/testing/network';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
// Compiled here, so that a first run does not spend a query's time limit on the animation libraries.
import '@/screens/student/Room';
import { launchApp, withStandIn } from './support/app';
import { phone } from './support/notifications';

const standIn = withStandIn();
beforeEach(() => void (phone.permission = 'granted'));

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const messagesOf = async ({ api }, id) => (await api.listMessages({ params: { id } })).items;

async function member(nickname) {
  const student = await standIn.student();
  await standIn.joinChat(student, nickname, 'itu.edu.tr');
  return student;
}

test('a student verifies a university address and sends a message, which leaves the box once it is stored', async () => {
  const student = await standIn.student();
  await launchApp({ as: student, link: 'chat' });
  await type('University e-mail', 'deneme@metu.edu.tr');
  await press('Send code');
  await type('Code', await standIn.mailed('deneme@metu.edu.tr', /\b\d{6}\b/));
  await type('Nickname', 'Leylek');
  await press('Join chat');
  await press(/Orta Doğu Teknik Üniversitesi/);

  await screen.findByText('Ask the first question.');
  await type('Message', 'Merhaba');
  await press('Send');
  await screen.findByText('Merhaba');
  expect(screen.getByLabelText('Message').props.value).toBe('');
  const [, university] = (await student.api.listRooms()).items;
  expect(university.lastMessage).toMatchObject({ authorName: 'Leylek', text: 'Merhaba' });
});

test('holding a message offers Report, which hides it, and Block, which hides its author', async () => {
  const [reader, author] = [await member('Turna'), await member('Karga')];
  const [, { id: roomId }] = (await author.api.listRooms()).items;
  await launchApp({ as: reader, link: `rooms/${roomId}` });
  const headers = { Authorization: `Bearer ${author.token}` };
  const socket = new NodeWebSocket(`${standIn.url.replace('http', 'ws')}/chat`, { headers });
  await new Promise((resolve) => socket.on('open', resolve));
  for (const text of ['an advert', 'an insult']) {
    socket.send(JSON.stringify({ type: 'message', roomId, text }));
    await screen.findByText(text);
  }
  socket.close();
  const [advert, insult] = await messagesOf(reader, roomId);
  const hold = ({ id }) => act(() => fireGestureHandler(getByGestureTestId(`hold-${id}`), [{ state: State.ACTIVE }]));

  const report = async () => {
    hold(advert);
    await press('Report');
    await press('Spam');
  };

  await standIn.refuse('createReport', 403);
  await report();
  expect(screen.queryByText('an advert')).toBeNull();
  await screen.findByText('Refused with 403.');
  await screen.findByText('an advert');

  await standIn.reset();
  await report();
  await screen.findByText(/^Reported/);
  expect(screen.queryByText('an advert')).toBeNull();
  expect(await messagesOf(reader, roomId)).toEqual([insult]);

  hold(insult);
  await press('Block user');
  await press('Block');
  await screen.findByText('Karga is blocked.');
  expect(screen.queryByText('an insult')).toBeNull();
  expect((await reader.api.listBlocks()).items).toMatchObject([{ blockedName: 'Karga' }]);
});
