import { useMutation } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';

import { useRuntime } from '../../runtime/RuntimeContext';
import { getPaperSize } from '../../services/report/paperSize';
import type { ReportContent } from '../../services/report/reportContent';
import { renderReportHtml } from '../../services/report/reportHtml';

export function useShareReport() {
  const { fileSharer } = useRuntime();
  return useMutation({
    meta: { hasInlineError: true },
    mutationFn(content: ReportContent) {
      const paperSize = getPaperSize(getLocales()[0].regionCode);
      const html = renderReportHtml(content, paperSize);
      return fileSharer.sharePdf({ fileName: content.fileName, html, paperSize });
    },
  });
}
