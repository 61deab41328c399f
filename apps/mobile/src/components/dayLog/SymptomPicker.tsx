import { createCustomSymptom } from '@tidelle/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatSymptom } from '../../i18n/formatters';
import { Chip, Row, SectionHeader } from '../common';
import { CustomSymptomSheet } from './CustomSymptomSheet';

const COLLAPSED_SYMPTOM_COUNT = 7;

interface SymptomPickerProps {
  rankedSymptoms: string[];
  value: string[];
  onChange: (symptoms: string[]) => void;
}

export function SymptomPicker({ rankedSymptoms, value, onChange }: SymptomPickerProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const symptoms = [...new Set([...rankedSymptoms, ...value])];
  const visibleSymptoms = symptoms.filter(
    (symptom, index) => isExpanded || index < COLLAPSED_SYMPTOM_COUNT || value.includes(symptom),
  );

  function toggleSymptom(symptom: string) {
    onChange(
      value.includes(symptom) ? value.filter((other) => other !== symptom) : [...value, symptom],
    );
  }

  function handleAdd(label: string) {
    const knownSymptom = symptoms.find(
      (symptom) => formatSymptom(symptom).toLowerCase() === label.toLowerCase(),
    );
    onChange([...new Set([...value, knownSymptom ?? createCustomSymptom(label)])]);
    setIsSheetOpen(false);
  }

  return (
    <>
      <SectionHeader
        title={t('dayLog.symptomsTitle')}
        detail={value.length > 0 ? t('dayLog.selectedCount', { count: value.length }) : undefined}
      />
      <Row wrap>
        {visibleSymptoms.map((symptom) => (
          <Chip
            key={symptom}
            role="checkbox"
            label={formatSymptom(symptom)}
            selected={value.includes(symptom)}
            onPress={() => toggleSymptom(symptom)}
          />
        ))}
        {!isExpanded && <Chip label={t('dayLog.showAll')} onPress={() => setIsExpanded(true)} />}
        <Chip icon="add" label={t('dayLog.custom.open')} onPress={() => setIsSheetOpen(true)} />
      </Row>
      {isSheetOpen && (
        <CustomSymptomSheet onAdd={handleAdd} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
