import { calculateCycleStatistics, selectRecentCycles } from '@tidelle/core';
import { useTranslation } from 'react-i18next';

import { AchievementSummaryCard } from '../../components/achievements/AchievementSummaryCard';
import {
  Banner,
  Button,
  Card,
  Disclaimer,
  IconButton,
  ListGroup,
  ListRow,
  Screen,
  ScreenHeader,
  StateView,
} from '../../components/common';
import { HabitInsights } from '../../components/habits/HabitInsights';
import { CycleLengthCard } from '../../components/insights/CycleLengthCard';
import { CyclePatterns } from '../../components/insights/CyclePatterns';
import { CycleStatCards } from '../../components/insights/CycleStatCards';
import { useCycleSummaries } from '../../hooks/insights/useCycleSummaries';
import type { ScreenProps } from '../../navigation/RootStack';

export function InsightsScreen({ navigation }: ScreenProps<'Insights'>) {
  const { t } = useTranslation();
  const cycles = useCycleSummaries();
  const recentCycles = selectRecentCycles(cycles);
  const openReport = () => navigation.navigate('DoctorReport');
  const openPeriodEditor = () => navigation.navigate('PeriodEditor', {});

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('insights.title')}
          trailing={
            <IconButton
              icon="document-text-outline"
              label={t('report.title')}
              onPress={openReport}
            />
          }
        />
      }
    >
      {cycles.length === 0 ? (
        <Card>
          <StateView
            icon="stats-chart"
            title={t('insights.empty.title')}
            message={t('insights.empty.message')}
          >
            <Button icon="add" label={t('insights.empty.action')} onPress={openPeriodEditor} />
          </StateView>
        </Card>
      ) : (
        <>
          <CycleStatCards statistics={calculateCycleStatistics(recentCycles)} />
          {cycles.length === 1 ? (
            <Banner
              icon="stats-chart"
              title={t('insights.firstCycle.title')}
              message={t('insights.firstCycle.message')}
            >
              <Button
                compact
                grow
                icon="add"
                label={t('cycle.history.add')}
                onPress={openPeriodEditor}
              />
            </Banner>
          ) : (
            <CycleLengthCard cycles={cycles} />
          )}
          <CyclePatterns cycles={recentCycles} />
        </>
      )}
      <HabitInsights />
      <AchievementSummaryCard />
      <ListGroup>
        <ListRow
          icon="document-text"
          label={t('report.title')}
          description={t('insights.report')}
          onPress={openReport}
        />
        <ListRow
          icon="water"
          tone="menstruation"
          label={t('cycle.history.title')}
          description={t('insights.history')}
          onPress={() => navigation.navigate('CycleHistory')}
        />
      </ListGroup>
      <Disclaimer />
    </Screen>
  );
}
