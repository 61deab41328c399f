import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';

import type { Theme } from '../../constants/theme';

/** Every time in this module is `HH:mm`. */
export interface TimeInputProps {
  label: string;
  time: string;
  theme: Theme;
  onChange: (time: string) => void;
}

export interface InlineTimePicker {
  kind: 'inline';
  TimeInput: ComponentType<TimeInputProps>;
}

interface DialogTimePicker {
  kind: 'dialog';
  /** `onChange` is not called after a dismissal. */
  openDialog: (time: string, onChange: (time: string) => void) => void;
}

export type TimePicker = InlineTimePicker | DialogTimePicker;

// The picker works in UTC, where every time of day exists on every date.
function buildPickerOptions(time: string, onChange: (time: string) => void) {
  return {
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date(`2000-01-01T${time}:00Z`),
    onValueChange: (_event: unknown, date: Date) => onChange(date.toISOString().slice(11, 16)),
  } as const;
}

function CompactTimeInput({ label, time, theme, onChange }: TimeInputProps) {
  return (
    <DateTimePicker
      {...buildPickerOptions(time, onChange)}
      accessibilityLabel={label}
      display="compact"
      accentColor={theme.colors.primary}
      themeVariant={theme.scheme}
    />
  );
}

function openAndroidDialog(time: string, onChange: (time: string) => void): void {
  const is24Hour = getCalendars()[0].uses24hourClock ?? undefined;
  DateTimePickerAndroid.open({ ...buildPickerOptions(time, onChange), is24Hour });
}

export function createTimePicker(): TimePicker {
  return Platform.OS === 'android'
    ? { kind: 'dialog', openDialog: openAndroidDialog }
    : { kind: 'inline', TimeInput: CompactTimeInput };
}
