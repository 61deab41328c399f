import type { LocalDate, Period } from '@tidelle/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../i18n/formatters';
import { DatePicker } from '../calendar/DatePicker';
import { Button, OptionTile, Row, Text } from '../common';

const FIELDS = ['startDate', 'endDate'] as const;

interface PeriodRangePickerProps {
  period: Period | null;
  onChange: (period: Period) => void;
}

export function PeriodRangePicker({ period, onChange }: PeriodRangePickerProps) {
  const { t } = useTranslation();
  const [activeField, setActiveField] = useState<keyof Period>('startDate');

  function handleSelect(date: LocalDate) {
    onChange(period ? { ...period, [activeField]: date } : { startDate: date, endDate: null });
    setActiveField('endDate');
  }

  return (
    <>
      <Row align="stretch">
        {FIELDS.map((field) => {
          const date = period?.[field];
          const dateText = date ? formatDate(date, 'shortDayMonthYear') : t('cycle.editor.notSet');
          return (
            <OptionTile
              key={field}
              label={`${t(`cycle.editor.${field}`)}, ${dateText}`}
              selected={field === activeField}
              minWidth={120}
              onPress={() => setActiveField(field)}
            >
              <Text variant="caption" color="textMuted">
                {t(`cycle.editor.${field}`)}
              </Text>
              <Text weight={700} align="center" color={field === activeField ? 'primary' : 'text'}>
                {dateText}
              </Text>
            </OptionTile>
          );
        })}
      </Row>
      <DatePicker
        selectedDate={period?.[activeField] ?? null}
        period={period}
        onSelect={handleSelect}
      />
      {period?.endDate && (
        <Button
          compact
          variant="text"
          label={t('cycle.editor.clearEnd')}
          onPress={() => onChange({ ...period, endDate: null })}
        />
      )}
    </>
  );
}
