import { useTranslation } from 'react-i18next';

import { useIsPremium } from '../../hooks/premium/useIsPremium';
import { usePremiumGate } from '../../hooks/premium/usePremiumGate';
import { useShareReport } from '../../hooks/report/useShareReport';
import type { ReportContent } from '../../services/report/reportContent';
import { Button, Column, FieldError } from '../common';

export function ShareReportButton({ content }: { content: ReportContent }) {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const requirePremium = usePremiumGate();
  const shareReport = useShareReport();
  return (
    <Column gap="sm">
      {shareReport.isError && <FieldError message={t('report.failure')} />}
      <Button
        icon={isPremium ? 'share-outline' : 'lock-closed'}
        label={t(isPremium ? 'report.create' : 'report.unlock')}
        loading={shareReport.isPending}
        onPress={() => requirePremium('report', () => shareReport.mutate(content))}
      />
    </Column>
  );
}
