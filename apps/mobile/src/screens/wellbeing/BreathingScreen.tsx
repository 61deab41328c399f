import { createBreathingPlan } from '@tidelle/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, Screen, ScreenHeader } from '../../components/common';
import { BreathingSession } from '../../components/wellbeing/BreathingSession';
import { BreathingSetup } from '../../components/wellbeing/BreathingSetup';
import { useBreathingSettings } from '../../hooks/audio/useBreathingSettings';
import type { ScreenProps } from '../../navigation/RootStack';

export function BreathingScreen({ navigation, route }: ScreenProps<'Breathing'>) {
  const { t } = useTranslation();
  const { pattern } = route.params;
  const { settings, updateSettings } = useBreathingSettings();
  const [hasStarted, setHasStarted] = useState(false);
  const { hasTones, minutes } = settings;

  const header = (
    <ScreenHeader
      leading="close"
      title={t('wellbeing.breathing.title', {
        name: t(`wellbeing.breathing.patterns.${pattern}.name`),
      })}
      trailing={
        hasStarted && (
          <IconButton
            icon={hasTones ? 'volume-medium-outline' : 'volume-mute-outline'}
            label={t(`wellbeing.breathing.${hasTones ? 'tonesOff' : 'tonesOn'}`)}
            onPress={() => updateSettings({ hasTones: !hasTones })}
          />
        )
      }
    />
  );
  const footer = !hasStarted && (
    <Button
      icon="play"
      label={t('wellbeing.breathing.start')}
      onPress={() => setHasStarted(true)}
    />
  );

  return (
    <Screen tint="primary" header={header} footer={footer}>
      {hasStarted ? (
        <BreathingSession
          plan={createBreathingPlan(pattern, minutes)}
          settings={settings}
          onRepeat={() => setHasStarted(false)}
        />
      ) : (
        <BreathingSetup
          pattern={pattern}
          settings={settings}
          onPatternChange={(newPattern) => navigation.setParams({ pattern: newPattern })}
          onSettingsChange={updateSettings}
        />
      )}
    </Screen>
  );
}
