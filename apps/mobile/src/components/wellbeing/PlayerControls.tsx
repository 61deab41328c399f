import { useNavigation } from '@react-navigation/native';
import type { Track } from '@tidelle/api-client';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { usePlaybackControl } from '../../hooks/audio/usePlaybackControl';
import { usePlayerState } from '../../hooks/audio/usePlayerState';
import { useRuntime } from '../../runtime/RuntimeContext';
import { Column, IconButton, Row } from '../common';
import { PlaybackProgress } from './PlaybackProgress';
import { SleepTimerSheet } from './SleepTimerSheet';
import { TransportButton } from './TransportButton';

export function PlayerControls({ track }: { track: Track }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { player } = useRuntime();
  const control = usePlaybackControl(track);
  const status = usePlayerState((state) => state.status);
  const hasSleepTimer = usePlayerState((state) => state.sleepTimerMinutes !== null);
  const [isTimerOpen, setIsTimerOpen] = useState(false);

  function handleStop() {
    navigation.goBack();
    player.stopPlayback();
  }

  return (
    <Column gap="md" style={styles.controls}>
      <PlaybackProgress />
      <Row gap="xxl" justify="center">
        <IconButton
          icon={hasSleepTimer ? 'moon' : 'moon-outline'}
          color={hasSleepTimer ? 'primary' : 'text'}
          label={t('wellbeing.sleepTimer.title')}
          disabled={status === 'finished'}
          onPress={() => setIsTimerOpen(true)}
        />
        <TransportButton {...control} loading={status === 'loading'} />
        <IconButton icon="stop" label={t('wellbeing.player.stop')} onPress={handleStop} />
      </Row>
      {isTimerOpen && <SleepTimerSheet onClose={() => setIsTimerOpen(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
