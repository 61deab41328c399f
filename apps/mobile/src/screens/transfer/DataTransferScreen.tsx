import { useTranslation } from 'react-i18next';

import { Banner, ListGroup, ListRow, Screen, ScreenHeader } from '../../components/common';
import { ExportOptions } from '../../components/transfer/ExportOptions';
import { TransferHeading } from '../../components/transfer/TransferHeading';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/RootStack';

export function DataTransferScreen({ navigation }: ScreenProps<'DataTransfer'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Screen header={<ScreenHeader title={t('transfer.title')} />}>
      <TransferHeading
        icon="swap-vertical"
        title={t('transfer.heading')}
        message={t('transfer.message')}
      />
      {!isOnline && (
        <Banner
          icon="cloud-offline"
          tone="warning"
          title={t('transfer.export.offline.title')}
          message={t('transfer.export.offline.message')}
        />
      )}
      <ExportOptions />
      <ListGroup title={t('transfer.import.title')}>
        <ListRow
          icon="download"
          tone="follicular"
          label={t('transfer.import.label')}
          description={t('transfer.import.description')}
          onPress={() => navigation.navigate('Import')}
        />
      </ListGroup>
    </Screen>
  );
}
