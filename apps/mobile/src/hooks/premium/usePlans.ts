import { useQuery } from '@tanstack/react-query';

import { useRuntime } from '../../runtime/RuntimeContext';

export function usePlans() {
  const { billing } = useRuntime();
  return useQuery({ queryKey: ['plans'], queryFn: () => billing.getPlans(), gcTime: 0 });
}
