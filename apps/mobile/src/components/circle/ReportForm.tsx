import type { ReportReason } from '@tidelle/api-client';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useReportPost } from '../../hooks/circle/usePostActions';
import { getErrorMessage } from '../../i18n/errorMessages';
import { Button, ChoiceRow, FieldError, ListGroup, Text } from '../common';

const REPORT_REASONS: ReportReason[] = [
  'harassment',
  'self_harm',
  'misinformation',
  'privacy',
  'spam',
  'other',
];

export function ReportForm({ postId, onSent }: { postId: string; onSent: () => void }) {
  const { t } = useTranslation();
  const report = useReportPost(postId);
  const [selectedReason, setSelectedReason] = useState<ReportReason>();

  function submitReport() {
    if (selectedReason) report.mutate(selectedReason, { onSuccess: () => onSent() });
  }

  return (
    <>
      <Text color="textMuted">{t('circle.report.note')}</Text>
      <ListGroup>
        {REPORT_REASONS.map((reason) => (
          <ChoiceRow
            key={reason}
            label={t(`circle.report.reasons.${reason}`)}
            selected={reason === selectedReason}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </ListGroup>
      <FieldError message={report.error && getErrorMessage(report.error)} />
      <Button
        label={t('circle.report.submit')}
        disabled={!selectedReason}
        loading={report.isPending}
        onPress={submitReport}
      />
    </>
  );
}
