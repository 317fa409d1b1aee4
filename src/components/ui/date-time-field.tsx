import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerEvent,
} from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform } from 'react-native';

import { getDay, getTime, toOffsetDateTime, type LocalTime } from '@/core/calendar/dateTime';
import type { LocalDay } from '@/core/calendar/day';
import { useAppTheme } from '@/src/hooks/useAppTheme';
import { useLocale } from '@/src/hooks/useLocale';

import { Box } from './box';
import { Button } from './button';
import type { DateTimeFieldProps } from './date-time-field.types';
import { PickerField } from './picker-field';
import { Sheet } from './sheet';

// The time picker requires a date, which it does not display.
const TIME_PICKER_DAY = '2026-01-15';

function toPickerDate(day: LocalDay, time: LocalTime = '12:00'): Date {
  return new Date(`${day}T${time}:00`);
}

/** Opens the platform's picker: a dialog on Android, and a sheet on iOS. */
export function DateTimeField({
  mode,
  value,
  onChange,
  minimumDay,
  maximumDay,
  ...fieldProps
}: DateTimeFieldProps): ReactNode {
  const { t, dateLocale, uses24HourClock, formatDay, formatTime } = useLocale();
  const { colors, scheme } = useAppTheme();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isDateMode = mode === 'date';

  const pickerProps = {
    mode,
    value: isDateMode ? toPickerDate(value) : toPickerDate(TIME_PICKER_DAY, value),
    minimumDate: minimumDay ? toPickerDate(minimumDay, '00:00') : undefined,
    maximumDate: maximumDay ? toPickerDate(maximumDay, '23:59') : undefined,
    onChange: (event: DateTimePickerEvent, date?: Date): void => {
      if (event.type !== 'set' || !date) return;
      const dateTime = toOffsetDateTime(date.getTime());
      onChange(isDateMode ? getDay(dateTime) : getTime(dateTime));
    },
  };

  function openPicker(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android')
      DateTimePickerAndroid.open({ ...pickerProps, is24Hour: uses24HourClock ?? undefined });
    else setIsSheetVisible(true);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={isDateMode ? formatDay(value) : formatTime(value)}
        icon={isDateMode ? 'calendar-outline' : 'time-outline'}
        onPress={openPicker}
      />
      <Sheet
        title={fieldProps.label}
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        padded={false}
        footer={<Button label={t('common.done')} onPress={() => setIsSheetVisible(false)} />}
      >
        <Box align="center">
          <DateTimePicker
            {...pickerProps}
            display={isDateMode ? 'inline' : 'spinner'}
            locale={dateLocale}
            themeVariant={scheme}
            accentColor={colors.primary}
          />
        </Box>
      </Sheet>
    </>
  );
}
