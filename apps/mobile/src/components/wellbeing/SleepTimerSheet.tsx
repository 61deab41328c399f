import { useTranslation } from 'react-i18next';

import { usePlayerState } from '../../hooks/audio/usePlayerState';
import { formatDuration } from '../../i18n/formatters';
import { useRuntime } from '../../runtime/RuntimeContext';
import { ChoiceRow, ListGroup, Sheet, Text } from '../common';

const TIMER_MINUTES = [null, 5, 15, 30, 60, 120, 480];

export function SleepTimerSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { player } = useRuntime();
  const selectedMinutes = usePlayerState((state) => state.sleepTimerMinutes);

  function selectTimer(minutes: number | null) {
    player.setSleepTimer(minutes);
    onClose();
  }

  return (
    <Sheet title={t('wellbeing.sleepTimer.title')} onClose={onClose}>
      <Text color="textMuted">{t('wellbeing.sleepTimer.description')}</Text>
      <ListGroup>
        {TIMER_MINUTES.map((minutes) => (
          <ChoiceRow
            key={String(minutes)}
            label={minutes === null ? t('wellbeing.sleepTimer.off') : formatDuration(minutes * 60)}
            selected={minutes === selectedMinutes}
            onPress={() => selectTimer(minutes)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
