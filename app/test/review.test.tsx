import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { addDays, istanbulDay, istanbulInstant } from '@scholarship/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';
import { container } from '@/navigation/container';
import { launchApp, withStandIn } from './support/app';

const standIn = withStandIn();
const day = addDays(istanbulDay(Date.now()), 5);
const press = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));

async function foundationWith(...names: string[]) {
  const { staff } = await standIn.foundation();
  const period = await standIn.period(staff, { requiredDocTypes: [] });
  const ids: string[] = [];
  for (const name of names) ids.push((await standIn.submitted(await standIn.student(name), period)).id);
  return { staff, ids };
}

async function pick(button: string, date: Date) {
  await press(button);
  const picker =
    Platform.OS === 'android'
      ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0]
      : screen.UNSAFE_getByType('DateTimePicker' as unknown as ComponentType).props;
  act(() => picker.onValueChange({}, date));
  if (Platform.OS === 'ios') await press('Done');
}

test('the phone’s pickers set an interview in Istanbul time', async () => {
  const { staff, ids } = await foundationWith('Çağrı Işık');
  await launchApp({ as: staff, link: `review/${ids[0]}` });
  await press('Invite to interview');
  await pick('Open the calendar', new Date(`${day}T12:00:00`));
  await pick('Open the clock', new Date('2024-01-15T14:00:00'));
  fireEvent.changeText(screen.getByLabelText('Length (minutes)'), '45 dk');
  fireEvent.changeText(screen.getByLabelText('Place'), 'Vakıf Merkezi');
  await press('Send invitation');

  await screen.findByTestId('staff-interview');
  expect((await staff.api.getApplication({ params: { id: ids[0] } })).interview).toMatchObject({
    startsAt: istanbulInstant(day, '14:00').toISOString(),
    durationMinutes: 45,
  });
});

test('a batch leaves those already invited where they are, and going back from its preview keeps the plan', async () => {
  const { staff, ids } = await foundationWith('Ayşe Çınar', 'Berk Işık');
  const startsAt = istanbulInstant(day, '09:00').toISOString();
  await staff.api.setInterview({ params: { id: ids[0] }, body: { startsAt, place: 'Şube' } });
  await launchApp({ as: staff });
  await press('Select all 2');
  await press('Invite to interview');
  fireEvent.changeText(await screen.findByLabelText('Add another day'), day);
  await press('Use the last place: Şube');
  await press('Preview');
  await screen.findByTestId('assignment');
  act(() => container.goBack());
  await press('Preview');
  await press('Send 1 invitation');

  expect(await screen.findAllByTestId('agenda-entry')).toHaveLength(2);
  expect((await staff.api.listAgenda({ query: { day } })).items).toMatchObject([
    { applicationId: ids[0], startsAt, sequence: 0 },
    { applicationId: ids[1], startsAt: istanbulInstant(day, '09:30').toISOString(), place: 'Şube' },
  ]);
});

test('a month picked for the schedule is saved beside a colleague’s change', async () => {
  const { staff } = await standIn.foundation();
  const period = await standIn.period(staff, { requiredDocTypes: [], firstPaymentMonth: '2040-12', paymentMonths: 1 });
  const params = await standIn.approved(await standIn.student(), period, staff);
  await launchApp({ as: staff, link: `review/${params.id}` });
  await press('Edit schedule');
  await press('Add a month');
  await press('January 2041');
  await staff.api.replacePayments({ params, body: { items: [{ month: '2040-12', amount: 4500, state: 'paid' }] } });
  await press('Save');
  await screen.findByRole('checkbox', { name: 'Paid', checked: true });
  await press('Save');

  await screen.findByText('Saved');
  expect((await staff.api.listPayments({ params })).items).toMatchObject([
    { month: '2040-12', state: 'paid' },
    { month: '2041-01', state: 'pending', amount: 4500 },
  ]);
});
