import { dayMs, hourMs } from '@scholarship/domain';
import { act, waitFor } from '@testing-library/react-native';
import { planReminders } from '@/services/reminders/plan';
import { wipeSession } from '@/stores/session';
import { launchApp, withStandIn } from './support/app';
import { phone } from './support/notifications';

const standIn = withStandIn();

const reminders = () => [...phone.scheduled.values()].filter(({ trigger }) => trigger?.seconds);
const hoursAhead = () => reminders().map(({ trigger }) => Math.round(trigger.seconds / 3600));

async function invitedStudent() {
  const [{ staff }, student] = await Promise.all([standIn.foundation(), standIn.student()]);
  const { id } = await standIn.submitted(student, await standIn.period(staff));
  const inviteIn = (days) =>
    staff.api.setInterview({
      params: { id },
      body: { startsAt: new Date(Date.now() + days * dayMs).toISOString(), place: 'Kütüphane' },
    });
  await inviteIn(3);
  const screen = await launchApp({ as: student });
  await waitFor(() => expect(hoursAhead()).toEqual([48, 70]));
  return { id, staff, student, inviteIn, screen };
}

test('reminders name no time or place, follow a move, open the interview, and go with a cancellation', async () => {
  const { id, staff, inviteIn, screen } = await invitedStudent();
  const { content } = reminders()[0];
  expect(content.title + content.body).not.toMatch(/\d|Kütüphane/);

  await inviteIn(5);
  await waitFor(() => expect(hoursAhead()).toEqual([96, 118]));
  act(() => phone.tap(content.data));
  expect(await screen.findByText('The interview was moved')).toBeTruthy();

  await staff.api.cancelInterview({ params: { id } });
  await waitFor(() => expect(reminders()).toEqual([]));
});

test('a start without a connection keeps the reminders, and signing out cancels them', async () => {
  const { student } = await invitedStudent();
  await standIn.drop();
  const screen = await launchApp();
  expect(await screen.findByText('Kütüphane')).toBeTruthy();
  await waitFor(() => expect(hoursAhead()).toEqual([48, 70]));

  await act(() => wipeSession(student.user.id));
  expect(reminders()).toEqual([]);
});

test('no reminder is planned for a moment that has passed, or for an interview that was declined', () => {
  const now = Date.parse('2026-10-15T09:00:00Z');
  const plan = (hours, reply = null) =>
    planReminders([{ applicationId: 'a', startsAt: new Date(now + hours * hourMs).toISOString(), reply }], now);
  expect(plan(5)).toEqual([{ applicationId: 'a', inSeconds: 3 * 3600 }]);
  expect(plan(2)).toEqual([]);
  expect(plan(72, 'declined')).toEqual([]);
});
