import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton, QueryView, Screen, TabHeader } from '../../components/common';
import { BreathingCard } from '../../components/wellbeing/BreathingCard';
import { TrackLibrary } from '../../components/wellbeing/TrackLibrary';
import { useDownloadRefresh } from '../../hooks/audio/useDownloads';
import { useTracks } from '../../hooks/audio/useTracks';

const SKELETON_HEIGHTS = [38, 220, 220];

export function WellbeingScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tracksQuery = useTracks();
  useDownloadRefresh();

  const header = (
    <TabHeader title={t('common.tabs.Wellbeing')}>
      <IconButton
        icon="download-outline"
        label={t('wellbeing.downloads.title')}
        onPress={() => navigation.navigate('Downloads')}
      />
    </TabHeader>
  );

  return (
    <Screen header={header} onRefresh={tracksQuery.refetch}>
      <BreathingCard />
      <QueryView
        query={tracksQuery}
        skeletonHeights={SKELETON_HEIGHTS}
        offlineTitle={t('wellbeing.library.offlineTitle')}
      >
        {(tracks) => <TrackLibrary tracks={tracks} onRefresh={() => void tracksQuery.refetch()} />}
      </QueryView>
    </Screen>
  );
}
