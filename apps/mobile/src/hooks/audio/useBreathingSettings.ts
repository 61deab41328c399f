import { useState } from 'react';

import type { LocalValue } from '../../database/localValues';
import { useLocalValue, useSaveLocalValue } from '../useLocalQuery';

export interface BreathingSettings {
  minutes: number;
  hasTones: boolean;
  hasHaptics: boolean;
}

const BREATHING_SETTINGS: LocalValue<BreathingSettings> = {
  key: 'breathingSettings',
  defaultValue: { minutes: 3, hasTones: true, hasHaptics: true },
};

export function useBreathingSettings() {
  const storedSettings = useLocalValue(BREATHING_SETTINGS).data;
  // Edits apply before they are stored, so that rapid presses on the stepper all count.
  const [editedSettings, setEditedSettings] = useState<BreathingSettings>();
  const settings = editedSettings ?? storedSettings ?? BREATHING_SETTINGS.defaultValue;
  const saveMutation = useSaveLocalValue(BREATHING_SETTINGS);

  function updateSettings(changes: Partial<BreathingSettings>) {
    const newSettings = { ...settings, ...changes };
    setEditedSettings(newSettings);
    saveMutation.mutate(newSettings);
  }

  return { settings, updateSettings };
}
