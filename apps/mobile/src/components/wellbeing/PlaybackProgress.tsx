import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePlaybackCaption } from '../../hooks/audio/usePlaybackControl';
import { usePlayerState } from '../../hooks/audio/usePlayerState';
import { formatClockDuration, getAccessErrorMessage } from '../../i18n/audioFormatters';
import { Column, ProgressBar, Row, Text } from '../common';

/** The listening time, or the reason for a failure. */
export function PlaybackProgress() {
  const { t } = useTranslation();
  const { status, error, loadProgress, elapsedSeconds, endSeconds } = usePlayerState(
    (state) => state,
  );
  const caption = usePlaybackCaption();

  if (status === 'failed') {
    return (
      <Text role="alert" variant="label" color="warning" align="center">
        {getAccessErrorMessage(error) ?? t('wellbeing.player.failed')}
      </Text>
    );
  }
  return (
    <Column gap="sm">
      {status === 'loading' ? (
        <ProgressBar label={t('common.loading')} progress={loadProgress} />
      ) : (
        <ProgressBar
          label={t('wellbeing.player.progress')}
          progress={elapsedSeconds / endSeconds}
        />
      )}
      <Row justify="space-between">
        <Text variant="label" color="textMuted" style={styles.time}>
          {formatClockDuration(Math.floor(elapsedSeconds))}
        </Text>
        <Text variant="label" color="textMuted" style={styles.time}>
          {caption}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ time: { fontVariant: ['tabular-nums'] } });
