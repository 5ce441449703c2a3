import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { useCommonText } from '@/i18n/common';
import { useLanguage } from '@/i18n/language';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { IconButton } from './IconButton';
import { fromPickerDate, toPickerDate, type PickerProps } from './pickerValue';

export function PickerButton({ mode, title, value, min, max, onPick }: PickerProps): ReactElement {
  const t = useCommonText();
  const language = useLanguage();
  const [turning, setTurning] = useState<Date | null>(null);
  const range = {
    minimumDate: min ? toPickerDate(mode, min) : undefined,
    maximumDate: max ? toPickerDate(mode, max) : undefined,
  };

  function pick(date: Date): void {
    setTurning(null);
    onPick(fromPickerDate(mode, date));
  }

  function open(): void {
    Keyboard.dismiss();
    const start = toPickerDate(mode, value);
    if (Platform.OS === 'ios') setTurning(start);
    else
      DateTimePickerAndroid.open({
        mode,
        value: start,
        is24Hour: true,
        ...range,
        onValueChange: (_, date) => pick(date),
      });
  }

  return (
    <>
      <IconButton
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        color="secondary"
        label={t(mode === 'date' ? 'pickDate' : 'pickTime')}
        onPress={open}
      />
      {turning && (
        <Dialog
          visible
          title={title}
          onClose={() => setTurning(null)}
          footer={<Button label={t('done')} onPress={() => pick(turning)} />}
        >
          <DateTimePicker
            mode={mode}
            display="spinner"
            themeVariant="light"
            locale={language === 'tr' ? 'tr-TR' : 'en-GB'}
            value={turning}
            {...range}
            onValueChange={(_, date) => setTurning(date)}
            style={styles.wheel}
          />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({ wheel: { alignSelf: 'center' } });
