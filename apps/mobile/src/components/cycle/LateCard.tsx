import { useNavigation } from '@react-navigation/native';
import { addDays, type LateSituation } from '@tidelle/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PHASE_COLORS } from '../../constants/theme';
import { useSavePeriod } from '../../hooks/cycle/useSavePeriod';
import { useToday } from '../../hooks/useToday';
import { getErrorMessage } from '../../i18n/errorMessages';
import { formatDate } from '../../i18n/formatters';
import { Button, Card, Column, FieldError, IconTile, Row, Text } from '../common';
import { PeriodDateSheet } from './PeriodDateSheet';
import { TypicalLengthSheet } from './TypicalLengthSheet';

export function LateCard({
  situation: { variant, daysLate, expectedDate },
}: {
  situation: LateSituation;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const savePeriod = useSavePeriod();
  const [openSheet, setOpenSheet] = useState<'startDate' | 'typicalLength' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Card style={{ borderColor: PHASE_COLORS.late }}>
      <Row gap="md">
        <IconTile icon="time" tone="warning" size={44} />
        <Column flex={1}>
          <Text role="heading" variant="subtitle">
            {t('late.title', { count: daysLate })}
          </Text>
          <Text variant="caption" color="textMuted">
            {t('late.expectedOn', { date: formatDate(expectedDate, 'dayMonth') })}
          </Text>
        </Column>
      </Row>
      <Text>{`${t(`late.variants.${variant}`)} ${t('late.predictionsHidden')}`}</Text>
      <FieldError message={savePeriod.error && getErrorMessage(savePeriod.error)} />
      <Button
        icon="water"
        label={t('late.startedToday')}
        loading={savePeriod.isPending}
        onPress={() => savePeriod.mutate({ period: { startDate: today, endDate: null } })}
      />
      <Row wrap>
        <Button
          compact
          grow
          variant="secondary"
          label={t('late.startedEarlier')}
          onPress={() => setOpenSheet('startDate')}
        />
        <Button
          compact
          grow
          variant="secondary"
          label={t('late.guide.title')}
          onPress={() => navigation.navigate('LateGuide')}
        />
        {variant === 'longCycles' && (
          <Button
            compact
            grow
            variant="secondary"
            label={t('late.setTypicalLength')}
            onPress={() => setOpenSheet('typicalLength')}
          />
        )}
      </Row>
      {openSheet === 'startDate' && (
        <PeriodDateSheet initialDate={addDays(today, -1)} onClose={closeSheet} />
      )}
      {openSheet === 'typicalLength' && <TypicalLengthSheet onClose={closeSheet} />}
    </Card>
  );
}
