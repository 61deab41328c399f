import { PAUSE_REASONS, type PauseReason } from '@tidelle/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ChoiceRow,
  ListGroup,
  Screen,
  ScreenHeader,
  StateView,
} from '../../components/common';
import { PausedOverview } from '../../components/cycle/PausedOverview';
import { pausePredictions } from '../../database/repositories/pauseRepository';
import { useProfile } from '../../hooks/useProfile';
import { useRecordMutation } from '../../hooks/useRecordMutation';
import type { ScreenProps } from '../../navigation/RootStack';

export function PauseScreen({ navigation }: ScreenProps<'Pause'>) {
  const { t } = useTranslation();
  const isPaused = useProfile().pausedSince !== null;
  const [wasPaused] = useState(isPaused);
  const [selectedReason, setSelectedReason] = useState<PauseReason>('other');
  const pauseMutation = useRecordMutation(pausePredictions, { undoMessage: t('pause.paused') });
  const header = <ScreenHeader title={t('pause.title')} />;

  useEffect(() => {
    if (isPaused !== wasPaused) navigation.goBack();
  }, [isPaused, navigation, wasPaused]);

  if (wasPaused)
    return (
      <Screen header={header}>
        <PausedOverview />
      </Screen>
    );
  return (
    <Screen
      header={header}
      footer={
        <Button
          icon="pause"
          label={t('pause.title')}
          loading={pauseMutation.isPending}
          onPress={() => pauseMutation.mutate(selectedReason)}
        />
      }
    >
      <StateView
        icon="pause"
        tone="warning"
        title={t('pause.introTitle')}
        message={t('pause.intro')}
      />
      <ListGroup title={t('pause.reasonTitle')}>
        {PAUSE_REASONS.map((reason) => (
          <ChoiceRow
            key={reason}
            label={t(`pause.reasons.${reason}`)}
            selected={reason === selectedReason}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
