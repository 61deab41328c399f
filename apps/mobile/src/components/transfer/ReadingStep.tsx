import { useTranslation } from 'react-i18next';

import { Button, ProgressBar, StateView, Text } from '../common';
import { ImportLayout } from './ImportLayout';

interface ReadingStepProps {
  fileName: string;
  percent: number;
  onCancel: () => void;
}

export function ReadingStep({ fileName, percent, onCancel }: ReadingStepProps) {
  const { t } = useTranslation();
  return (
    <ImportLayout
      footer={<Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />}
    >
      <StateView
        icon="document-text"
        title={t('transfer.reading.title')}
        message={t('transfer.reading.message')}
      >
        <ProgressBar label={t('transfer.reading.title')} progress={percent / 100} />
        <Text variant="label" color="textMuted" align="center" numberOfLines={2}>
          {t('transfer.reading.progress', { fileName, percent })}
        </Text>
      </StateView>
    </ImportLayout>
  );
}
