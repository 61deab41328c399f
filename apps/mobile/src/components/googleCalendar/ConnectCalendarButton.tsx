import { useTranslation } from 'react-i18next';

import { useConnectCalendar } from '../../hooks/googleCalendar/useCalendarConnection';
import { getErrorMessage } from '../../i18n/errorMessages';
import { Button, Column, FieldError } from '../common';

interface ConnectCalendarButtonProps {
  label: string;
  /** Displays a compact secondary button, for use inside a card. */
  compact?: boolean;
}

export function ConnectCalendarButton({ label, compact = false }: ConnectCalendarButtonProps) {
  const { t } = useTranslation();
  const { data: result, error, isPending, mutate } = useConnectCalendar();
  const denialMessage = result === 'denied' ? t('googleCalendar.denied') : null;
  return (
    <Column gap="sm">
      <FieldError message={error ? getErrorMessage(error) : denialMessage} />
      <Button
        compact={compact}
        variant={compact ? 'secondary' : 'primary'}
        label={label}
        loading={isPending}
        onPress={mutate}
      />
    </Column>
  );
}
