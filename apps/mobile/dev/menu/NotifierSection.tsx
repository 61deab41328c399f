import { useQuery } from '@tanstack/react-query';

import { ListGroup, ListRow } from '../../src/components/common';
import { useRuntime } from '../../src/runtime/RuntimeContext';
import { FakeNotifier } from '../FakeNotifier';

function NotifierLog({ notifier }: { notifier: FakeNotifier }) {
  const { data: log } = useQuery({
    queryKey: ['notifierLog'],
    queryFn: () => ({ delivered: [...notifier.listDelivered()], pending: notifier.listPending() }),
    refetchInterval: 500,
  });
  return (
    <ListGroup title="Notifications">
      <ListRow label="Deny the permission" onPress={() => notifier.setPermission('denied')} />
      <ListRow
        label="Reset the permission"
        onPress={() => notifier.setPermission('undetermined')}
      />
      {log?.delivered.map((request, index) => (
        <ListRow
          key={index}
          label={request.title}
          description={request.body}
          value="Delivered"
          onPress={() => notifier.simulateTap(request)}
        />
      ))}
      {log?.pending.map(({ id, title, trigger }) => (
        <ListRow
          key={id}
          label={title}
          description={Object.values(trigger).join(' ')}
          value="Pending"
        />
      ))}
    </ListGroup>
  );
}

/** A phone uses real notifications and has no log. */
export function NotifierSection() {
  const { notifier } = useRuntime();
  return notifier instanceof FakeNotifier ? <NotifierLog notifier={notifier} /> : null;
}
