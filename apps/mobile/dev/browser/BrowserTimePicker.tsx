import { FONT_FAMILIES } from '../../src/constants/fonts';
import { RADIUS, SPACING, TYPOGRAPHY } from '../../src/constants/theme';
import type { InlineTimePicker, TimeInputProps } from '../../src/services/habits/timePicker';

function BrowserTimeInput({ label, time, theme, onChange }: TimeInputProps) {
  return (
    <input
      type="time"
      aria-label={label}
      defaultValue={time}
      onChange={({ target }) => {
        // The value is empty while a segment is cleared.
        if (target.value) onChange(target.value);
      }}
      style={{
        padding: SPACING.sm,
        border: 0,
        borderRadius: RADIUS.control,
        background: theme.colors.surfaceMuted,
        color: theme.colors.text,
        colorScheme: theme.scheme,
        fontFamily: FONT_FAMILIES[600],
        fontSize: TYPOGRAPHY.body.fontSize,
      }}
    />
  );
}

export class BrowserTimePicker implements InlineTimePicker {
  readonly kind = 'inline';
  readonly TimeInput = BrowserTimeInput;
}
