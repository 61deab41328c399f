import type { ImportRejectionReason, RejectedImport } from './types';

export function rejectImport(reason: ImportRejectionReason): RejectedImport {
  return { kind: 'rejected', reason };
}
