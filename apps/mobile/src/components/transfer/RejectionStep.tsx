import type { ImportRejectionReason } from '@tidelle/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, StateView } from '../common';
import { ImportLayout } from './ImportLayout';
import { InstructionList } from './InstructionList';
import { TransferHeading } from './TransferHeading';

interface RejectionStepProps {
  reason: ImportRejectionReason | 'read_failed';
  pickButton: ReactNode;
  onRestart: () => void;
}

export function RejectionStep({ reason, pickButton, onRestart }: RejectionStepProps) {
  const { t } = useTranslation();
  const title = t(`transfer.rejections.${reason}.title`);
  const message = t(`transfer.rejections.${reason}.message`);

  if (reason === 'encrypted_archive') {
    return (
      <ImportLayout footer={pickButton}>
        <TransferHeading icon="lock-closed" title={title} message={message} />
        <InstructionList instructions={t('transfer.instructions.unzip', { returnObjects: true })} />
      </ImportLayout>
    );
  }

  return (
    <ImportLayout
      footer={
        <>
          {pickButton}
          <Button variant="text" label={t('transfer.import.guides')} onPress={onRestart} />
        </>
      }
    >
      <StateView icon="document" tone="warning" title={title} message={message} />
    </ImportLayout>
  );
}
