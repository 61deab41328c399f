import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfile, useUpdateProfile } from '../../hooks/useProfile';
import { ListGroup, ListRow, SwitchRow } from '../common';
import { TypicalLengthSheet } from '../cycle/TypicalLengthSheet';
import { ShareCycleRow } from '../sharing/ShareCycleRow';

export function CycleSettingsGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pausedSince, typicalCycleLength, hideFertileDays } = useProfile();
  const updateProfile = useUpdateProfile();
  const [isEditingLength, setIsEditingLength] = useState(false);
  return (
    <ListGroup title={t('settings.cycle.title')}>
      <ListRow
        icon="document-text"
        tone="fertile"
        label={t('settings.cycle.report')}
        onPress={() => navigation.navigate('DoctorReport')}
      />
      <ShareCycleRow />
      <ListRow
        icon="pause"
        tone="warning"
        label={t('pause.title')}
        value={t(pausedSince === null ? 'common.off' : 'common.on')}
        onPress={() => navigation.navigate('Pause')}
      />
      <ListRow
        icon="water"
        tone="menstruation"
        label={t('settings.cycle.history')}
        onPress={() => navigation.navigate('CycleHistory')}
      />
      <ListRow
        icon="repeat"
        label={t('settings.cycle.typicalLength')}
        value={
          typicalCycleLength === null
            ? t('settings.cycle.typicalLengthUnset')
            : t('common.days', { count: typicalCycleLength })
        }
        onPress={() => setIsEditingLength(true)}
      />
      <SwitchRow
        icon="eye-off"
        tone="fertile"
        label={t('settings.cycle.hideFertileDays')}
        description={t('settings.cycle.hideFertileDaysDescription')}
        value={hideFertileDays}
        onChange={(value) => updateProfile.mutate({ hideFertileDays: value })}
      />
      {isEditingLength && <TypicalLengthSheet onClose={() => setIsEditingLength(false)} />}
    </ListGroup>
  );
}
