import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Screen, ScreenHeader, StateView } from '../../components/common';
import { DownloadButton } from '../../components/wellbeing/DownloadButton';
import { PlayerControls } from '../../components/wellbeing/PlayerControls';
import { TrackCover } from '../../components/wellbeing/TrackCover';
import { usePlayerState } from '../../hooks/audio/usePlayerState';
import type { ScreenProps } from '../../navigation/RootStack';

export function PlayerScreen({ navigation }: ScreenProps<'Player'>) {
  const { t } = useTranslation();
  const track = usePlayerState((state) => state.track);
  // Stop also closes the screen, and the idle state must not appear during that transition.
  const isIdle = useIsFocused() && !track;
  const header = (
    <ScreenHeader
      leading="close"
      title={track ? t(`wellbeing.categories.${track.category}`) : undefined}
      trailing={track && <DownloadButton track={track} />}
    />
  );

  return (
    <Screen tint="primary" header={header} footer={track && <PlayerControls track={track} />}>
      {track && <TrackCover track={track} />}
      {isIdle && (
        <StateView
          icon="musical-notes"
          title={t('wellbeing.player.idleTitle')}
          message={t('wellbeing.player.idleMessage')}
        >
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        </StateView>
      )}
    </Screen>
  );
}
