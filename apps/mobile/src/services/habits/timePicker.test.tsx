import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { THEMES } from '../../constants/theme';
import { createTimePicker } from './timePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const INITIAL_OPTIONS = {
  mode: 'time',
  timeZoneName: 'UTC',
  value: new Date('2000-01-01T07:05:00Z'),
};
const PICKED_DATE = new Date('2000-01-01T21:30:00Z');
const CHANGE_EVENT = { nativeEvent: { timestamp: PICKED_DATE.getTime(), utcOffset: 0 } };

function openAndroidDialog(onChange = jest.fn()) {
  jest.replaceProperty(Platform, 'OS', 'android');
  const timePicker = createTimePicker();
  if (timePicker.kind === 'dialog') timePicker.openDialog('07:05', onChange);
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
}

async function renderIosInput(onChange = jest.fn()) {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const timePicker = createTimePicker();
  if (timePicker.kind === 'inline')
    await render(
      <timePicker.TimeInput label="Time" time="07:05" theme={THEMES.dark} onChange={onChange} />,
    );
  return screen.getByLabelText('Time');
}

it('opens the Android dialog at the time, in the clock format of the device', () => {
  expect(openAndroidDialog()).toMatchObject({ ...INITIAL_OPTIONS, is24Hour: true });
});

it('reports the time from the Android dialog', () => {
  const onChange = jest.fn();

  openAndroidDialog(onChange)?.onValueChange?.(CHANGE_EVENT, PICKED_DATE);

  expect(onChange).toHaveBeenCalledWith('21:30');
});

it('renders the iOS picker at the time, in the theme of the app', async () => {
  expect((await renderIosInput()).props).toMatchObject({
    ...INITIAL_OPTIONS,
    themeVariant: 'dark',
  });
});

it('reports the time from the iOS picker', async () => {
  const onChange = jest.fn();

  await fireEvent(await renderIosInput(onChange), 'valueChange', CHANGE_EVENT, PICKED_DATE);

  expect(onChange).toHaveBeenCalledWith('21:30');
});
