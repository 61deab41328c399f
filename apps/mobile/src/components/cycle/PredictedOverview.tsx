import { useNavigation } from '@react-navigation/native';
import type { PredictedStatus } from '@tidelle/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SPACING } from '../../constants/theme';
import { formatDateRange } from '../../i18n/formatters';
import { Icon, Row, Text, Touchable } from '../common';
import { PredictionRing } from './PredictionRing';
import { PredictionSheet } from './PredictionSheet';

export function PredictedOverview({ status }: { status: PredictedStatus }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { confidence, earliestStart, latestStart } = status.prediction;

  function handleAddPeriod() {
    setIsSheetOpen(false);
    navigation.navigate('CycleHistory');
  }

  return (
    <>
      <Touchable
        accessibilityHint={t('cycle.explanation.title')}
        onPress={() => setIsSheetOpen(true)}
        style={{ gap: SPACING.md }}
      >
        <PredictionRing status={status} />
        <Row gap="xs" justify="center">
          <Text variant="label" align="center">
            {t('cycle.likely', { range: formatDateRange(earliestStart, latestStart) })}
            <Text
              variant="label"
              color="textMuted"
            >{` · ${t(`cycle.confidence.${confidence}`)}`}</Text>
          </Text>
          <Icon name="information-circle-outline" size={16} color="textMuted" />
        </Row>
      </Touchable>
      {isSheetOpen && (
        <PredictionSheet
          status={status}
          onAddPeriod={handleAddPeriod}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
