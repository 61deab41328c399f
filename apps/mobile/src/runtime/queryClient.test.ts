import { MutationObserver } from '@tanstack/react-query';

import { showToast } from '../services/feedback/toast';
import { createQueryClient } from './queryClient';

jest.mock('../services/feedback/toast');

beforeEach(() => jest.clearAllMocks());

function startFailingMutation(hasInlineError: boolean) {
  const observer = new MutationObserver(createQueryClient(), {
    meta: { hasInlineError },
    mutationFn: () => Promise.reject(new Error('request failed')),
  });
  const unsubscribe = observer.subscribe(jest.fn());
  return { unsubscribe, completion: observer.mutate().catch(jest.fn()) };
}

it('reports a failed mutation in a toast', async () => {
  await startFailingMutation(false).completion;

  expect(showToast).toHaveBeenCalledTimes(1);
});

it('leaves an inline error to its mounted caller', async () => {
  await startFailingMutation(true).completion;

  expect(showToast).not.toHaveBeenCalled();
});

it('reports an inline error in a toast after its caller has unmounted', async () => {
  const { unsubscribe, completion } = startFailingMutation(true);

  unsubscribe();
  await completion;

  expect(showToast).toHaveBeenCalledTimes(1);
});
