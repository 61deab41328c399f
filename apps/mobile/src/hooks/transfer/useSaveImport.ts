import { importRecords } from '../../database/repositories/transferRepository';
import { useRecordMutation } from '../useRecordMutation';

export function useSaveImport() {
  return useRecordMutation(importRecords, { hasInlineError: true });
}
