import { useMutation, useQuery } from '@tanstack/react-query';
import axios from 'axios';

import { ListGroup, ListRow, QueryView } from '../../src/components/common';
import { useRuntime } from '../../src/runtime/RuntimeContext';

interface SampleAccount {
  email: string;
  description: string;
}

export function AccountSection({ onToken }: { onToken: (token: string) => Promise<void> }) {
  const { apiUrl } = useRuntime();
  const accountsQuery = useQuery({
    queryKey: ['sampleAccounts'],
    queryFn: async () => (await axios.get<SampleAccount[]>(`${apiUrl}/dev/accounts`)).data,
  });
  const signIn = useMutation({
    async mutationFn(account: SampleAccount) {
      const { data } = await axios.post<{ token: string }>(`${apiUrl}/dev/sessions`, account);
      await onToken(data.token);
    },
  });

  return (
    <QueryView query={accountsQuery} skeletonHeights={[250]}>
      {(accounts) => (
        <ListGroup title="Sign in as">
          {accounts.map((account) => (
            <ListRow
              key={account.email}
              label={account.description}
              description={account.email}
              onPress={() => signIn.mutate(account)}
            />
          ))}
        </ListGroup>
      )}
    </QueryView>
  );
}
