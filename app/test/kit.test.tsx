import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, renderHook, screen, within } from '@testing-library/react-native';
import { useState, type ComponentType } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { DateField } from '@/components/ui/DateField';
import { Dialog } from '@/components/ui/Dialog';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { confirm } from '@/components/ui/overlays';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useEdits } from '@/hooks/useEdits';
import { defineText } from '@/i18n/defineText';
import { setLanguage } from '@/i18n/language';

beforeEach(() => setLanguage('en'));

function Birthday({ start = '' }) {
  const [day, setDay] = useState(start);
  return (
    <>
      <DateField label="Birth date" value={day} onChange={setDay} />
      <Text testID="stored">{day}</Text>
    </>
  );
}

test('a date stays as typed until the field is left', () => {
  render(<Birthday />);
  const input = screen.getByLabelText('Birth date');
  fireEvent.changeText(input, '5/1/200');
  expect(screen.getByTestId('stored')).toHaveTextContent('5/1/200');
  fireEvent.changeText(input, '5/1/2003');
  expect(screen.getByTestId('stored')).toHaveTextContent('2003-01-05');
  expect(input).toHaveDisplayValue('5/1/2003');
  fireEvent(input, 'blur');
  expect(input).toHaveDisplayValue('05.01.2003');
});

test('the platform’s picker opens at noon of the stored day and returns the day picked', () => {
  render(<Birthday start="2003-01-05" />);
  fireEvent.press(screen.getByLabelText('Open the calendar'));
  const picker =
    Platform.OS === 'android'
      ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0]
      : screen.UNSAFE_getByType('DateTimePicker' as unknown as ComponentType).props;
  expect(picker.value).toEqual(new Date(2003, 0, 5, 12));

  act(() => picker.onValueChange({}, new Date(1999, 11, 31, 12)));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByLabelText('Done'));
  expect(screen.getByTestId('stored')).toHaveTextContent('1999-12-31');
});

test('a question is asked from inside the open dialog, where iOS can present it', async () => {
  const app = (visible: boolean) => (
    <>
      <Dialog visible={visible} title="Editor" onClose={jest.fn()} />
      <OverlayHost />
    </>
  );
  render(app(false));
  screen.rerender(app(true));
  let answer;
  act(() => void (answer = confirm({ title: 'Sure?', confirmLabel: 'Yes' })));
  expect(screen.getAllByText('Sure?')).toHaveLength(1);
  fireEvent.press(within(screen.UNSAFE_getAllByType(Sheet)[0]).getByLabelText('Yes'));
  await expect(answer).resolves.toBe(true);
});

test('texts count without Intl.PluralRules, as on Hermes, and leave what users wrote alone', () => {
  const { PluralRules } = Intl;
  Object.assign(Intl, { PluralRules: undefined });
  const { t } = defineText('sample', {
    en: { days_one: 'One day', days_other: '{{count}} days', hello: 'Hello {{name}}' },
    tr: { days_one: 'Bir gün', days_other: '{{count}} gün', hello: 'Merhaba {{name}}' },
  });
  expect([0, 1, 2].map((count) => t('days', { count }))).toEqual(['0 days', 'One day', '2 days']);
  setLanguage('tr');
  expect(t('days', { count: 5 })).toBe('5 gün');
  for (const name of ['<b>&', '{{name}}', '$t(hello)', '$& $1']) expect(t('hello', { name })).toBe(`Merhaba ${name}`);
  Object.assign(Intl, { PluralRules });
});

test('a failure is spoken once when it appears and again when it changes, and a standing note never', () => {
  const spoken = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  const page = (message: string) => (
    <>
      <Banner tone="info" message="A note" />
      <Banner tone="danger" title="Not saved" message={message} />
    </>
  );
  render(page('No connection'));
  screen.rerender(page('No connection'));
  screen.rerender(page('Period closed'));
  expect(spoken.mock.calls).toEqual([['Not saved. No connection'], ['Not saved. Period closed']]);
});

test('a switch answers a tap on its words', () => {
  const onChange = jest.fn();
  render(<SwitchRow label="News" detail="From foundations" value onChange={onChange} />);
  fireEvent.press(screen.getByText('From foundations'));
  expect(onChange.mock.calls).toEqual([[false]]);
});

test('capitals follow the language', () => {
  render(<Text variant="overline">iletişim</Text>);
  expect(screen.getByText('ILETIŞIM')).toBeVisible();
  act(() => setLanguage('tr'));
  expect(screen.getByText('İLETİŞİM')).toBeVisible();
});

test('what is typed during a save outlives it, and untouched fields follow the server', () => {
  const { result, rerender } = renderHook((saved: { name: string; about: string }) => useEdits(saved), {
    initialProps: { name: 'A', about: '' },
  });
  act(() => result.current.set('name')('AB'));
  const sent = result.current.values;
  act(() => result.current.set('name')('ABC'));
  rerender({ name: 'AB', about: 'From a colleague' });
  act(() => result.current.forget(sent));
  expect(result.current.values).toEqual({ name: 'ABC', about: 'From a colleague' });
  expect(result.current.changed).toEqual({ name: 'ABC' });
});
