import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../i18n/errorMessages';
import { isNetworkError } from '../../services/api/apiError';
import { Button } from './Button';
import { Skeleton } from './Skeleton';
import { StateView } from './StateView';

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  skeletonHeights: readonly number[];
  offlineTitle?: string;
  children: (data: Data) => ReactNode;
}

export function QueryView<Data>({ children, ...props }: QueryViewProps<Data>) {
  return props.query.data === undefined ? <QueryFallback {...props} /> : children(props.query.data);
}

/** The loading, offline or error state of a query without data. */
export function QueryFallback({
  query,
  skeletonHeights,
  offlineTitle,
}: Omit<QueryViewProps<unknown>, 'children'>) {
  const { t } = useTranslation();
  if (!query.error) return <Skeleton heights={skeletonHeights} />;

  const retryButton = <Button icon="refresh" label={t('common.retry')} onPress={query.refetch} />;
  return isNetworkError(query.error) ? (
    <StateView
      icon="cloud-offline"
      title={offlineTitle ?? t('errors.offlineTitle')}
      message={t('errors.offlineMessage')}
    >
      {retryButton}
    </StateView>
  ) : (
    <StateView
      icon="alert-circle"
      tone="warning"
      title={t('errors.loadTitle')}
      message={getErrorMessage(query.error)}
    >
      {retryButton}
    </StateView>
  );
}
