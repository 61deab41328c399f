import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SessionExpiredBanner } from '../../components/auth/SessionExpiredBanner';
import {
  Column,
  ListGroup,
  ListRow,
  Screen,
  ScreenHeader,
  Sheet,
  Text,
} from '../../components/common';
import { DisplayNameForm } from '../../components/settings/DisplayNameForm';
import { ProfileAvatar } from '../../components/settings/ProfileAvatar';
import { SignOutButton } from '../../components/settings/SignOutButton';
import { SPACING } from '../../constants/theme';
import { useSession } from '../../hooks/auth/useSession';
import type { ScreenProps } from '../../navigation/RootStack';

export function AccountScreen({ navigation }: ScreenProps<'Account'>) {
  const { t } = useTranslation();
  const { account, token } = useSession();
  const [isEditingName, setIsEditingName] = useState(false);
  const closeNameSheet = () => setIsEditingName(false);

  return (
    <Screen header={<ScreenHeader title={t('account.title')} />}>
      <Column align="center" style={{ paddingVertical: SPACING.lg }}>
        <ProfileAvatar large />
      </Column>
      <SessionExpiredBanner />
      <ListGroup>
        <ListRow
          icon="person"
          label={t('account.displayName.label')}
          description={account?.displayName ?? t('account.displayName.unset')}
          onPress={() => setIsEditingName(true)}
        />
        {account?.email ? (
          <ListRow
            icon="mail"
            tone="follicular"
            label={t('account.email.label')}
            description={account.email}
          />
        ) : (
          <ListRow
            icon="mail"
            tone="follicular"
            label={t('account.email.add')}
            description={t('account.email.addDescription')}
            onPress={() => navigation.navigate('AddEmail')}
          />
        )}
      </ListGroup>
      <Column gap="sm">
        <Text role="heading" variant="label" color="textMuted">
          {t('account.signOutTitle')}
        </Text>
        <SignOutButton scope="thisDevice" />
        {token !== null && (
          <>
            <SignOutButton scope="allDevices" />
            <Text variant="caption" color="textMuted" align="center">
              {t('account.signOutHint')}
            </Text>
          </>
        )}
      </Column>
      {isEditingName && (
        <Sheet title={t('account.displayName.sheetTitle')} onClose={closeNameSheet}>
          <DisplayNameForm onSaved={closeNameSheet} />
        </Sheet>
      )}
    </Screen>
  );
}
