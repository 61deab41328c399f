import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader } from '../common';

export function ImportLayout({ footer, children }: { footer?: ReactNode; children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('transfer.import.title')} />} footer={footer}>
      {children}
    </Screen>
  );
}
