import { dateToDay, dayToDate } from '@baton/domain';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { type ReactNode } from 'react';
import { Platform } from 'react-native';

import { useFormat } from '@/i18n';
import { useTheme } from '@/theme';

import { Chip } from '../Chip';
import { type PickerProps } from './types';

export function Picker({ mode, label, value, onChange }: PickerProps): ReactNode {
  const format = useFormat();
  const { scheme } = useTheme();
  const isDate = mode === 'date';
  const picker = {
    mode,
    value: isDate ? dayToDate(value) : new Date(`2001-01-15T${value}:00`),
    onValueChange: (_event: unknown, picked: Date): void =>
      onChange(isDate ? dateToDay(picked) : lightFormat(picked, 'HH:mm')),
  };
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        display="compact"
        themeVariant={scheme}
        accessibilityLabel={label}
      />
    );
  }
  const shown = isDate ? format.day(value, 'withYear') : format.time(value);
  return (
    <Chip
      label={shown}
      aria-label={`${label}, ${shown}`}
      onPress={() => DateTimePickerAndroid.open(picker)}
    />
  );
}
