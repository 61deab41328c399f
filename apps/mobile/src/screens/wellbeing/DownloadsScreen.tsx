import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Column,
  IconButton,
  IconTile,
  ListGroup,
  Row,
  Screen,
  ScreenHeader,
  StateView,
  Text,
} from '../../components/common';
import { TrackRow } from '../../components/wellbeing/TrackRow';
import {
  useDownloadedTracks,
  useDownloadRefresh,
  useRemoveDownloads,
} from '../../hooks/audio/useDownloads';
import { formatTotalSize } from '../../i18n/audioFormatters';
import type { ScreenProps } from '../../navigation/RootStack';

export function DownloadsScreen({ navigation }: ScreenProps<'Downloads'>) {
  const { t } = useTranslation();
  const tracks = useDownloadedTracks();
  const removeDownloads = useRemoveDownloads();
  const header = <ScreenHeader title={t('wellbeing.downloads.title')} />;
  useDownloadRefresh();

  if (tracks.length === 0) {
    return (
      <Screen header={header}>
        <StateView
          icon="cloud-download"
          title={t('wellbeing.downloads.emptyTitle')}
          message={t('wellbeing.downloads.emptyMessage')}
        >
          <Button
            label={t('wellbeing.downloads.browse')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Wellbeing' })}
          />
        </StateView>
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <Card>
        <Row accessible gap="md">
          <IconTile icon="phone-portrait" size={52} />
          <Column flex={1}>
            <Text variant="title">{formatTotalSize(tracks)}</Text>
            <Text variant="caption" color="textMuted">
              {t('wellbeing.downloads.usage', { count: tracks.length })}
            </Text>
          </Column>
        </Row>
      </Card>
      <ListGroup>
        {tracks.map((track) => (
          <TrackRow
            key={track.id}
            track={track}
            detail={formatTotalSize([track])}
            trailing={
              <IconButton
                plain
                icon="trash-outline"
                color="textMuted"
                label={t('wellbeing.downloads.remove', { title: track.title })}
                onPress={() => removeDownloads([track])}
              />
            }
          />
        ))}
      </ListGroup>
      {tracks.length > 1 && (
        <Button
          variant="dangerText"
          label={t('wellbeing.downloads.removeAll')}
          onPress={() => removeDownloads(tracks)}
        />
      )}
    </Screen>
  );
}
