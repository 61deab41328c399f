import { getPhaseBoundaries, getVisiblePhase, type PredictedStatus } from '@tidelle/core';
import { useTranslation } from 'react-i18next';

import { PHASE_ICONS } from '../../constants/phaseIcons';
import { useProfile } from '../../hooks/useProfile';
import { formatDate } from '../../i18n/formatters';
import { Badge, Banner, Button, Card, ListGroup, ListRow, Row, Sheet, Text } from '../common';

interface PredictionSheetProps {
  status: PredictedStatus;
  onAddPeriod: () => void;
  onClose: () => void;
}

export function PredictionSheet({ status, onAddPeriod, onClose }: PredictionSheetProps) {
  const { t } = useTranslation();
  const { hideFertileDays } = useProfile();
  const phase = getVisiblePhase(status.phase, hideFertileDays);
  const { confidence, cycleLength, lengthSource, nextPeriodStart, ovulationDate, recentLengths } =
    status.prediction;

  return (
    <Sheet title={t('cycle.explanation.title')} onClose={onClose}>
      <Banner
        icon={PHASE_ICONS[phase]}
        tone={phase}
        title={t(`cycle.phases.${phase}`)}
        message={t(`cycle.phaseDescriptions.${phase}`)}
      />
      <ListGroup>
        <ListRow
          label={t('cycle.explanation.length')}
          value={t('common.days', { count: cycleLength })}
        />
        <ListRow
          label={t('cycle.explanation.nextPeriod')}
          value={formatDate(nextPeriodStart, 'dayMonth')}
        />
        {!hideFertileDays && (
          <ListRow
            label={t('cycle.explanation.ovulation')}
            value={t('cycle.explanation.ovulationValue', {
              day: getPhaseBoundaries(cycleLength).ovulationDay,
              date: formatDate(ovulationDate, 'shortDayMonth'),
            })}
          />
        )}
      </ListGroup>
      <Card>
        <Text weight={700}>{t('cycle.explanation.sourceTitle')}</Text>
        <Text variant="label" weight={500} color="textMuted">
          {t(`cycle.explanation.source.${lengthSource}`, { count: recentLengths.length })}
        </Text>
        {lengthSource === 'learned' ? (
          <>
            <Row wrap>
              {recentLengths.map((count, index) => (
                <Badge key={index} label={t('common.days', { count })} />
              ))}
            </Row>
            <Text variant="label" weight={500} color="textMuted">
              {t(`cycle.explanation.variation.${confidence}`)}
            </Text>
          </>
        ) : (
          <Button
            compact
            variant="secondary"
            icon="add"
            label={t('cycle.explanation.addPastPeriods')}
            onPress={onAddPeriod}
          />
        )}
      </Card>
    </Sheet>
  );
}
