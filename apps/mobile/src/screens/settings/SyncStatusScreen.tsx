import { useTranslation } from 'react-i18next';

import {
  Button,
  ListGroup,
  ListRow,
  Screen,
  ScreenHeader,
  StateView,
  type IconName,
} from '../../components/common';
import { RejectedChangeRow } from '../../components/settings/RejectedChangeRow';
import type { Tone } from '../../constants/theme';
import { useManualSync } from '../../hooks/settings/useManualSync';
import { useRejectedChanges } from '../../hooks/settings/useRejectedChanges';
import { useSyncSummary, type SyncSummaryState } from '../../hooks/settings/useSyncSummary';
import type { ScreenProps } from '../../navigation/RootStack';

const ILLUSTRATIONS: Record<SyncSummaryState, { icon: IconName; tone: Tone }> = {
  synced: { icon: 'cloud-done', tone: 'fertile' },
  pending: { icon: 'cloud-upload', tone: 'primary' },
  offline: { icon: 'cloud-offline', tone: 'primary' },
  failed: { icon: 'cloud-offline', tone: 'warning' },
  rejected: { icon: 'alert-circle', tone: 'warning' },
  signedOut: { icon: 'pause', tone: 'warning' },
};

export function SyncStatusScreen({ navigation }: ScreenProps<'SyncStatus'>) {
  const { t } = useTranslation();
  const { state, pendingCount, elapsedTime } = useSyncSummary();
  const rejectedChanges = useRejectedChanges();
  const manualSync = useManualSync();

  const footer =
    state === 'signedOut' ? (
      <Button label={t('auth.expired.action')} onPress={() => navigation.navigate('Welcome')} />
    ) : (
      <Button
        icon="sync"
        label={t('settings.sync.action')}
        loading={manualSync.isPending}
        onPress={manualSync.mutate}
      />
    );

  return (
    <Screen header={<ScreenHeader title={t('settings.sync.title')} />} footer={footer}>
      <StateView
        {...ILLUSTRATIONS[state]}
        title={t(`settings.sync.states.${state}.title`)}
        message={t(`settings.sync.states.${state}.message`)}
      />
      {rejectedChanges.length > 0 && (
        <ListGroup title={t('settings.rejected.title', { count: rejectedChanges.length })}>
          {rejectedChanges.map((change) => (
            <RejectedChangeRow key={`${change.entity}:${change.id}`} change={change} />
          ))}
        </ListGroup>
      )}
      <ListGroup>
        <ListRow icon="time" label={t('settings.sync.lastSynced')} value={elapsedTime} />
        <ListRow
          icon="cloud-upload"
          tone="follicular"
          label={t('settings.sync.pending')}
          value={
            pendingCount === 0
              ? t('settings.sync.noChanges')
              : t('settings.sync.changes', { count: pendingCount })
          }
        />
      </ListGroup>
    </Screen>
  );
}
