import { jest } from '@jest/globals';
import { FakePushChannel } from '../src/fakePushChannel';

afterEach(() => jest.useRealTimers());

test('registration can be refused', async () => {
  const channel = Object.assign(new FakePushChannel(), { refusal: new Error('403') });
  await expect(channel.register()).rejects.toThrow('403');
});

test('notices wait out a dropped connection and a delay, in order', () => {
  jest.useFakeTimers();
  const [channel, heard] = [Object.assign(new FakePushChannel(), { delayMs: 500 }), []];
  channel.onNotification(({ id }) => heard.push(id));
  const reconnect = channel.drop();
  for (const id of ['first', 'second']) channel.emit({ id });
  jest.advanceTimersByTime(5000);
  reconnect();
  expect(heard).toEqual([]);
  jest.advanceTimersByTime(500);
  expect(heard).toEqual(['first', 'second']);
});
