import { countPlannedRecords, type ParsedImport } from '@tidelle/core';
import { useTranslation } from 'react-i18next';

import { useImportPlan } from '../../hooks/transfer/useImportPlan';
import { useSaveImport } from '../../hooks/transfer/useSaveImport';
import { playHaptic } from '../../services/feedback/haptics';
import { Banner, Button, FieldError, QueryFallback } from '../common';
import { CompletionStep } from './CompletionStep';
import { ImportLayout } from './ImportLayout';
import { ImportSummary } from './ImportSummary';
import { PlannedRecords } from './PlannedRecords';
import { SkippedRowList } from './SkippedRowList';

interface PreviewStepProps {
  fileName: string;
  parsed: ParsedImport;
  onRestart: () => void;
}

export function PreviewStep({ fileName, parsed, onRestart }: PreviewStepProps) {
  const { t } = useTranslation();
  const planQuery = useImportPlan(parsed);
  const saveImport = useSaveImport();
  const plan = planQuery.data;

  if (saveImport.isSuccess) return <CompletionStep changes={saveImport.data} onUndo={onRestart} />;
  if (!plan) {
    return (
      <ImportLayout>
        <QueryFallback query={planQuery} skeletonHeights={[190, 200, 200]} />
      </ImportLayout>
    );
  }

  const hasNewRecords = countPlannedRecords(plan) > 0;
  return (
    <ImportLayout
      footer={
        <>
          {saveImport.isError && <FieldError message={t('transfer.preview.saveFailed')} />}
          {hasNewRecords && (
            <Button
              label={t('transfer.preview.confirm')}
              loading={saveImport.isPending}
              onPress={() => saveImport.mutate(parsed, { onSuccess: () => playHaptic('success') })}
            />
          )}
          <Button
            variant={hasNewRecords ? 'text' : 'primary'}
            label={t('transfer.preview.restart')}
            disabled={saveImport.isPending}
            onPress={onRestart}
          />
        </>
      }
    >
      <ImportSummary source={parsed.source} fileName={fileName} plan={plan} />
      <PlannedRecords plan={plan} />
      <SkippedRowList skippedRows={plan.skippedRows} />
      {parsed.ignoredFields.length > 0 && (
        <Banner
          icon="information-circle"
          title={t('transfer.preview.ignoredFields')}
          message={parsed.ignoredFields.join(', ')}
        />
      )}
    </ImportLayout>
  );
}
