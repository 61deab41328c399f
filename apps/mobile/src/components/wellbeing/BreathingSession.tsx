import { getBreathingPosition, type BreathingPlan } from '@tidelle/core';
import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useBreathingCues } from '../../hooks/audio/useBreathingCues';
import type { BreathingSettings } from '../../hooks/audio/useBreathingSettings';
import { useStopwatch } from '../../hooks/audio/useStopwatch';
import { formatClockDuration } from '../../i18n/audioFormatters';
import { Column, ProgressBar, Text } from '../common';
import { BreathingCircle } from './BreathingCircle';
import { BreathingSteps } from './BreathingSteps';
import { BreathingSummary } from './BreathingSummary';
import { TransportButton } from './TransportButton';

interface BreathingSessionProps {
  plan: BreathingPlan;
  settings: BreathingSettings;
  onRepeat: () => void;
}

function WakeLock() {
  useKeepAwake('breathing', { suppressDeactivateWarnings: true });
  return null;
}

/** A session that starts on mount and ends with its summary. */
export function BreathingSession({ plan, settings, onRepeat }: BreathingSessionProps) {
  const { t } = useTranslation();
  const { elapsedSeconds, isPaused, togglePause } = useStopwatch(plan.totalSeconds);
  const position = getBreathingPosition(plan, elapsedSeconds);
  useBreathingCues(position?.step ?? null, settings);

  if (!position) return <BreathingSummary plan={plan} onRepeat={onRepeat} />;
  return (
    <>
      {!isPaused && <WakeLock />}
      <Column gap="lg" align="center" justify="space-evenly" style={styles.guide}>
        <BreathingCircle position={position} isPaused={isPaused} />
        <BreathingSteps steps={plan.steps} activeIndex={position.stepIndex} />
      </Column>
      <Column gap="md" align="center" style={styles.controls}>
        <ProgressBar
          label={t('wellbeing.breathing.progress')}
          progress={elapsedSeconds / plan.totalSeconds}
        />
        <Text variant="label" color="textMuted" style={styles.time}>
          {t('wellbeing.timeLeft', {
            time: formatClockDuration(plan.totalSeconds - elapsedSeconds),
          })}
        </Text>
        <TransportButton
          icon={isPaused ? 'play' : 'pause'}
          label={isPaused ? t('wellbeing.breathing.resume') : t('wellbeing.player.pause')}
          onPress={togglePause}
        />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  guide: { flexGrow: 1 },
  controls: { paddingHorizontal: SPACING.xl, paddingBottom: SPACING.xl },
  time: { fontVariant: ['tabular-nums'] },
});
