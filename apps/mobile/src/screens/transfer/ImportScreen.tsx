import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common';
import { DateOrderStep } from '../../components/transfer/DateOrderStep';
import { IntroductionStep } from '../../components/transfer/IntroductionStep';
import { PreviewStep } from '../../components/transfer/PreviewStep';
import { ReadingStep } from '../../components/transfer/ReadingStep';
import { RejectionStep } from '../../components/transfer/RejectionStep';
import { useImportFile } from '../../hooks/transfer/useImportFile';

export function ImportScreen() {
  const { t } = useTranslation();
  const { state, percent, isPicking, pickFile, selectDateOrder, discardFile } = useImportFile();
  const pickButton = (
    <Button
      icon="folder-open"
      label={t(state.kind === 'idle' ? 'transfer.import.pick' : 'transfer.import.pickAnother')}
      loading={isPicking}
      onPress={pickFile}
    />
  );

  switch (state.kind) {
    case 'idle':
      return <IntroductionStep pickButton={pickButton} />;
    case 'reading':
      return <ReadingStep fileName={state.fileName} percent={percent} onCancel={discardFile} />;
    case 'read_failed':
      return <RejectionStep reason={state.kind} pickButton={pickButton} onRestart={discardFile} />;
    case 'rejected':
      return (
        <RejectionStep reason={state.reason} pickButton={pickButton} onRestart={discardFile} />
      );
    case 'ambiguous_date_order':
      return <DateOrderStep example={state.example} onSubmit={selectDateOrder} />;
    case 'parsed':
      return <PreviewStep fileName={state.fileName} parsed={state} onRestart={discardFile} />;
  }
}
