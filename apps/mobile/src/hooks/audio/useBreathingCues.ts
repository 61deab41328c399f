import type { BreathingStep } from '@tidelle/core';
import { useAudioPlayer } from 'expo-audio';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import exhale from '../../../assets/audio/exhale.wav';
import finish from '../../../assets/audio/finish.wav';
import hold from '../../../assets/audio/hold.wav';
import inhale from '../../../assets/audio/inhale.wav';
import { useRuntime } from '../../runtime/RuntimeContext';
import { setCueAudioMode } from '../../services/audio/audioMode';
import { playHaptic } from '../../services/feedback/haptics';
import { selectIsInProgress } from '../../store/playerStore';
import type { BreathingSettings } from './useBreathingSettings';

const TONE_ASSETS = { inhale, hold, exhale, finish };

/** Marks each new `step` with a tone, a haptic and an announcement. `null` is the session's end. */
export function useBreathingCues(step: BreathingStep | null, settings: BreathingSettings): void {
  const { t } = useTranslation();
  const { player: trackPlayer } = useRuntime();
  const tonePlayer = useAudioPlayer();

  useEffect(() => {
    // The mode is global, and a track in progress needs its own for background playback.
    if (!selectIsInProgress(trackPlayer.store.getState())) void setCueAudioMode();
  }, [trackPlayer]);

  const playCues = useEffectEvent((newStep: BreathingStep | null) => {
    if (settings.hasTones) {
      tonePlayer.replace(TONE_ASSETS[newStep?.action ?? 'finish']);
      tonePlayer.play();
    }
    if (settings.hasHaptics) playHaptic(newStep ? 'impact' : 'success');
    AccessibilityInfo.announceForAccessibility(
      newStep
        ? t('wellbeing.breathing.announcement', {
            instruction: t(`wellbeing.breathing.instructions.${newStep.action}`),
            seconds: newStep.seconds,
          })
        : t('wellbeing.breathing.finishTitle'),
    );
  });

  useEffect(() => playCues(step), [step]);
}
