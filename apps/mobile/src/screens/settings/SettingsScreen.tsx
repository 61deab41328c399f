import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader, Text } from '../../components/common';
import { AboutSettingsGroup } from '../../components/settings/AboutSettingsGroup';
import { AppSettingsGroup } from '../../components/settings/AppSettingsGroup';
import { CircleSettingsGroup } from '../../components/settings/CircleSettingsGroup';
import { CycleSettingsGroup } from '../../components/settings/CycleSettingsGroup';
import { DataSettingsGroup } from '../../components/settings/DataSettingsGroup';
import { ProfileCard } from '../../components/settings/ProfileCard';
import { SignOutButton } from '../../components/settings/SignOutButton';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <ProfileCard />
      <CycleSettingsGroup />
      <AppSettingsGroup />
      <CircleSettingsGroup />
      <DataSettingsGroup />
      <AboutSettingsGroup />
      <SignOutButton scope="thisDevice" />
      <Text variant="caption" color="textMuted" align="center">
        {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </Screen>
  );
}
