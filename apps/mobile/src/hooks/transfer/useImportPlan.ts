import { planImport, type ParsedImport } from '@tidelle/core';
import { useId } from 'react';

import { readAccountRecords } from '../../database/repositories/transferRepository';
import { useLocalQuery } from '../useLocalQuery';
import { useToday } from '../useToday';

/** Compares `parsed` with the stored records once. `parsed` must not change while mounted. */
export function useImportPlan(parsed: ParsedImport) {
  const today = useToday();
  return useLocalQuery(
    {
      queryKey: ['importPlan', useId()],
      read: async (queries) => planImport(parsed, await readAccountRecords(queries), today),
    },
    { gcTime: 0 },
  );
}
