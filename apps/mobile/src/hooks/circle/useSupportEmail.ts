import { useQuery } from '@tanstack/react-query';
import { getSupportContact } from '@tidelle/api-client';

import type { LocalValue } from '../../database/localValues';
import { saveLocalValue } from '../../runtime/localQuery';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useLocalValue } from '../useLocalQuery';

const SUPPORT_EMAIL: LocalValue<string | null> = { key: 'supportEmail', defaultValue: null };

/** Returns the operator's address, which stays available offline after its first load. */
export function useSupportEmail(): string | null {
  const runtime = useRuntime();
  const storedEmail = useLocalValue(SUPPORT_EMAIL).data;
  const { data: fetchedEmail } = useQuery({
    queryKey: ['supportEmail'],
    async queryFn() {
      const { email } = (await getSupportContact({ client: runtime.api })).data;
      await saveLocalValue(runtime, SUPPORT_EMAIL, email);
      return email;
    },
  });
  return fetchedEmail ?? storedEmail ?? null;
}
