import { useMutation } from '@tanstack/react-query';
import {
  parseImportText,
  readImportFile,
  type DateOrder,
  type FileImportResult,
} from '@tidelle/core';
import { useEffect, useRef, useState } from 'react';

import { useRuntime } from '../../runtime/RuntimeContext';
import type { PickedFile } from '../../services/files/filePicker';
import { useToday } from '../useToday';

type ImportFileState =
  | { kind: 'idle' | 'read_failed' }
  | { kind: 'reading'; fileName: string }
  | (FileImportResult & { fileName: string });

/** Picks a file and parses it without writing a record. Unmounting cancels the read. */
export function useImportFile() {
  const { filePicker } = useRuntime();
  const today = useToday();
  const [state, setState] = useState<ImportFileState>({ kind: 'idle' });
  const [percent, setPercent] = useState(0);
  const abortController = useRef<AbortController>(null);

  useEffect(() => () => abortController.current?.abort(), []);

  async function readFile(file: PickedFile, signal: AbortSignal) {
    const { fileName } = file;
    setPercent(0);
    setState({ kind: 'reading', fileName });
    const result = await readImportFile(file, {
      today,
      signal,
      onProgress: (progress) => setPercent(Math.floor(progress * 100)),
    });
    if (result) setState({ ...result, fileName });
  }

  const pickMutation = useMutation({
    meta: { hasInlineError: true },
    async mutationFn() {
      abortController.current = new AbortController();
      const { signal } = abortController.current;
      const file = await filePicker.pickFile();
      if (file) await readFile(file, signal).finally(() => file.close());
    },
    onError: () => setState({ kind: 'read_failed' }),
  });

  function selectDateOrder(dateOrder: DateOrder) {
    if (state.kind !== 'ambiguous_date_order') return;
    const result = parseImportText(state.text, { today, dateOrder });
    if (result.kind !== 'ambiguous_date_order') setState({ ...result, fileName: state.fileName });
  }

  function discardFile() {
    abortController.current?.abort();
    setState({ kind: 'idle' });
  }

  return {
    state,
    percent,
    isPicking: pickMutation.isPending,
    pickFile: () => pickMutation.mutate(),
    selectDateOrder,
    discardFile,
  };
}
