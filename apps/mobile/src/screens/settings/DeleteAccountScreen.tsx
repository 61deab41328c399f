import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Column,
  FieldError,
  ListGroup,
  ListRow,
  Screen,
  ScreenHeader,
  Text,
} from '../../components/common';
import { useDeleteAccount } from '../../hooks/account/useDeleteAccount';
import { useSession } from '../../hooks/auth/useSession';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../i18n/errorMessages';
import type { ScreenProps } from '../../navigation/RootStack';

const DELETED_ITEMS = [
  { name: 'records', icon: 'water', tone: 'menstruation' },
  { name: 'posts', icon: 'chatbubbles', tone: 'pms' },
  { name: 'links', icon: 'link', tone: 'follicular' },
  { name: 'devices', icon: 'phone-portrait', tone: 'primary' },
] as const;

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasSession = useSession().token !== null;
  const { requestDeletion, isPending, error } = useDeleteAccount();

  function getFooterError() {
    if (!hasSession) return t('account.deletion.signedOut');
    if (!isOnline) return t('account.deletion.offline');
    return error && getErrorMessage(error);
  }

  const footer = (
    <Column gap="sm">
      <FieldError message={getFooterError()} />
      {hasSession ? (
        <Button
          variant="danger"
          label={t('account.deletion.action')}
          disabled={!isOnline}
          loading={isPending}
          onPress={() => void requestDeletion()}
        />
      ) : (
        <Button label={t('auth.expired.action')} onPress={() => navigation.navigate('Welcome')} />
      )}
    </Column>
  );

  return (
    <Screen header={<ScreenHeader title={t('account.deletion.title')} />} footer={footer}>
      <Column gap="xs">
        <Text role="heading" variant="title">
          {t('account.deletion.heading')}
        </Text>
        <Text color="textMuted">{t('account.deletion.intro')}</Text>
      </Column>
      <ListGroup title={t('account.deletion.listTitle')}>
        {DELETED_ITEMS.map(({ name, ...iconProps }) => (
          <ListRow
            key={name}
            {...iconProps}
            label={t(`account.deletion.items.${name}.title`)}
            description={t(`account.deletion.items.${name}.body`)}
          />
        ))}
      </ListGroup>
      <Banner
        icon="card"
        tone="warning"
        title={t('account.deletion.billingTitle')}
        message={t('account.deletion.billingMessage')}
      />
      <Button
        variant="secondary"
        icon="download-outline"
        label={t('account.deletion.export')}
        onPress={() => navigation.navigate('DataTransfer')}
      />
    </Screen>
  );
}
