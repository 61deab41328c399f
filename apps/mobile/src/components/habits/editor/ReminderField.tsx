import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useTheme } from '../../../hooks/useTheme';
import { formatTime } from '../../../i18n/formatters';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { Column, ListGroup, ListRow, SwitchRow } from '../../common';
import { NotificationPermissionBanner } from '../../notifications/NotificationPermissionBanner';
import type { HabitFieldProps } from './HabitFieldProps';

const DEFAULT_REMINDER_TIME = '09:00';

function TimeRow({ time, onChange }: { time: string; onChange: (time: string) => void }) {
  const { t } = useTranslation();
  const { timePicker } = useRuntime();
  const theme = useTheme();
  const label = t('habits.editor.reminderTime');
  return timePicker.kind === 'dialog' ? (
    <ListRow
      icon="time"
      label={label}
      value={formatTime(time)}
      onPress={() => timePicker.openDialog(time, onChange)}
    />
  ) : (
    <ListRow
      icon="time"
      label={label}
      trailing={
        <timePicker.TimeInput label={label} time={time} theme={theme} onChange={onChange} />
      }
    />
  );
}

export function ReminderField({ control }: HabitFieldProps) {
  const { t } = useTranslation();
  const { value: time, onChange } = useController({ control, name: 'reminderTime' }).field;
  return (
    <Column gap="md">
      <ListGroup>
        <SwitchRow
          icon="notifications"
          label={t('habits.editor.reminder')}
          description={t('habits.editor.reminderHint')}
          value={time !== null}
          onChange={(isEnabled) => onChange(isEnabled ? DEFAULT_REMINDER_TIME : null)}
        />
        {time !== null && <TimeRow time={time} onChange={onChange} />}
      </ListGroup>
      {time !== null && <NotificationPermissionBanner purpose="habits" />}
    </Column>
  );
}
