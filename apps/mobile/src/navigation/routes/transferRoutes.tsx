import { DataTransferScreen } from '../../screens/transfer/DataTransferScreen';
import { ImportScreen } from '../../screens/transfer/ImportScreen';
import { RootStack } from '../RootStack';

export type TransferParamList = {
  DataTransfer: undefined;
  Import: undefined;
};

export const transferRoutes = (
  <>
    <RootStack.Screen name="DataTransfer" component={DataTransferScreen} />
    <RootStack.Screen name="Import" component={ImportScreen} />
  </>
);
