import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { Button, Screen, ScreenHeader, StateView } from '../../components/common';
import { CycleCard } from '../../components/cycle/CycleCard';
import { useMeasuredCycles } from '../../hooks/cycle/useCycleHistory';
import type { ScreenProps } from '../../navigation/RootStack';

export function CycleHistoryScreen({ navigation }: ScreenProps<'CycleHistory'>) {
  const { t } = useTranslation();
  const cycles = useMeasuredCycles();
  return (
    <Screen
      scrollable={false}
      header={<ScreenHeader title={t('cycle.history.title')} />}
      footer={
        <Button
          icon="add"
          label={t('cycle.history.add')}
          onPress={() => navigation.navigate('PeriodEditor', {})}
        />
      }
    >
      <FlatList
        data={[...cycles].reverse()}
        keyExtractor={(cycle) => cycle.startDate}
        contentContainerStyle={{ flexGrow: 1 }}
        renderItem={({ item: cycle }) => (
          <CycleCard cycle={cycle} onPress={() => navigation.navigate('PeriodEditor', { cycle })} />
        )}
        ListEmptyComponent={
          <StateView
            icon="water"
            tone="menstruation"
            title={t('cycle.history.emptyTitle')}
            message={t('cycle.history.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
