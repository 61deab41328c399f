import { onlineManager, useMutation } from '@tanstack/react-query';
import { formatCycleCsv, formatHabitCsv, formatTidelleJson } from '@tidelle/core';
import { useTranslation } from 'react-i18next';

import { readAccountRecords } from '../../database/repositories/transferRepository';
import { useRuntime } from '../../runtime/RuntimeContext';
import { fetchServerContent } from '../../services/transfer/serverContent';
import { useSession } from '../auth/useSession';
import { useDialog } from '../useDialog';
import { useToday } from '../useToday';

const CSV_FORMATTERS = { cycle: formatCycleCsv, habits: formatHabitCsv };
const OMITTED_SERVER_CONTENT = { posts: null, shares: null };

export type ExportKind = 'everything' | keyof typeof CSV_FORMATTERS;

export function useExport() {
  const { t } = useTranslation();
  const { api, clock, database, fileSharer } = useRuntime();
  const { account } = useSession();
  const { requestConfirmation } = useDialog();
  const today = useToday();

  /** Resolves to `null` when the request fails and the user declines an incomplete file. */
  async function loadServerContent() {
    if (!onlineManager.isOnline()) return OMITTED_SERVER_CONTENT;
    try {
      return await fetchServerContent(api);
    } catch {
      const isConfirmed = await requestConfirmation({
        title: t('transfer.export.incomplete.title'),
        message: t('transfer.export.incomplete.message'),
        confirmLabel: t('transfer.export.incomplete.confirm'),
      });
      return isConfirmed ? OMITTED_SERVER_CONTENT : null;
    }
  }

  async function exportJson() {
    const serverContent = await loadServerContent();
    if (!serverContent) return;
    await fileSharer.shareTextFile({
      fileName: `tidelle-${today}.json`,
      mimeType: 'application/json',
      text: formatTidelleJson({
        exportedAt: clock.getNow().toISOString(),
        account: { email: account?.email ?? null, displayName: account?.displayName ?? null },
        ...(await database.read(readAccountRecords)),
        ...serverContent,
      }),
    });
  }

  async function exportCsv(kind: keyof typeof CSV_FORMATTERS) {
    await fileSharer.shareTextFile({
      fileName: `tidelle-${kind}-${today}.csv`,
      mimeType: 'text/csv',
      text: CSV_FORMATTERS[kind](await database.read(readAccountRecords)),
    });
  }

  return useMutation({
    mutationFn: (kind: ExportKind) => (kind === 'everything' ? exportJson() : exportCsv(kind)),
  });
}
