import type { ImportSource } from '@tidelle/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Sheet } from '../common';
import { ImportLayout } from './ImportLayout';
import { InstructionList } from './InstructionList';
import { PrivacyNote } from './PrivacyNote';
import { SOURCE_ICONS } from './sourceIcons';
import { TransferHeading } from './TransferHeading';

const SOURCES = Object.keys(SOURCE_ICONS) as ImportSource[];

export function IntroductionStep({ pickButton }: { pickButton: ReactNode }) {
  const { t } = useTranslation();
  const [openSource, setOpenSource] = useState<ImportSource | null>(null);
  return (
    <ImportLayout footer={pickButton}>
      <TransferHeading
        icon="download"
        title={t('transfer.import.heading')}
        message={t('transfer.import.message')}
      />
      <ListGroup title={t('transfer.import.guides')}>
        {SOURCES.map((source) => (
          <ListRow
            key={source}
            {...SOURCE_ICONS[source]}
            label={t(`transfer.sources.${source}`)}
            onPress={() => setOpenSource(source)}
          />
        ))}
      </ListGroup>
      <PrivacyNote message={t('transfer.import.privacy')} />
      {openSource && (
        <Sheet title={t(`transfer.sources.${openSource}`)} onClose={() => setOpenSource(null)}>
          <InstructionList
            instructions={t(`transfer.instructions.${openSource}`, { returnObjects: true })}
          />
        </Sheet>
      )}
    </ImportLayout>
  );
}
