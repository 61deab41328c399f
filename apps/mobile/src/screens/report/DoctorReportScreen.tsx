import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, QueryView, Screen, ScreenHeader, StateView, Text } from '../../components/common';
import { ReportPreview } from '../../components/report/ReportPreview';
import { ReportRangePicker } from '../../components/report/ReportRangePicker';
import { ShareReportButton } from '../../components/report/ShareReportButton';
import { useReportContent } from '../../hooks/report/useReportContent';
import type { ScreenProps } from '../../navigation/RootStack';

const DEFAULT_CYCLE_COUNT = 6;

export function DoctorReportScreen({ navigation }: ScreenProps<'DoctorReport'>) {
  const { t } = useTranslation();
  const [cycleCount, setCycleCount] = useState(DEFAULT_CYCLE_COUNT);
  const query = useReportContent(cycleCount);

  return (
    <Screen
      header={<ScreenHeader title={t('report.title')} />}
      footer={query.data && <ShareReportButton content={query.data} />}
    >
      <QueryView query={query} skeletonHeights={[40, 62, 300, 240]}>
        {(content) =>
          content ? (
            <>
              <Text variant="label" weight={500} color="textMuted">
                {t('report.intro')}
              </Text>
              <ReportRangePicker
                value={cycleCount}
                includedCycleCount={content.cycleRows.length}
                onChange={setCycleCount}
              />
              <ReportPreview content={content} />
            </>
          ) : (
            <StateView
              icon="document-text"
              title={t('report.empty.title')}
              message={t('report.empty.message')}
            >
              <Button
                icon="add"
                label={t('insights.empty.action')}
                onPress={() => navigation.navigate('PeriodEditor', {})}
              />
            </StateView>
          )
        }
      </QueryView>
    </Screen>
  );
}
