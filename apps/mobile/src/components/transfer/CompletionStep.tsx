import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { RecordChange } from '../../database/RecordEditor';
import { useUndoImport } from '../../hooks/transfer/useUndoImport';
import { Button, StateView } from '../common';
import { ImportLayout } from './ImportLayout';

interface CompletionStepProps {
  changes: RecordChange[];
  onUndo: () => void;
}

export function CompletionStep({ changes, onUndo }: CompletionStepProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const undoImport = useUndoImport();
  const periodCount = changes.filter(({ entity }) => entity === 'cycle').length;
  return (
    <ImportLayout
      footer={
        <>
          <Button
            label={t('common.done')}
            disabled={undoImport.isPending}
            onPress={() => navigation.goBack()}
          />
          <Button
            variant="text"
            label={t('transfer.complete.undo')}
            loading={undoImport.isPending}
            onPress={() => undoImport.mutate(changes, { onSuccess: onUndo })}
          />
        </>
      }
    >
      <StateView
        icon="checkmark-circle"
        tone="fertile"
        title={t('transfer.complete.title')}
        message={
          periodCount > 0
            ? t('transfer.complete.withPeriods', { count: periodCount })
            : t('transfer.complete.withoutPeriods')
        }
      />
    </ImportLayout>
  );
}
