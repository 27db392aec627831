import type { ReactNode } from 'react';
import { ApiError } from '../../api';
import { useSession } from '../../session';
import { getErrorMessage } from '../error-message';
import { EmptyState } from './EmptyState';
import type { QueryLike } from './query';
import { Skeleton } from './Skeleton';

export function isGone(error: unknown): boolean {
  return error instanceof ApiError && error.isInaccessible;
}

function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }): ReactNode {
  return isGone(error) ? (
    <EmptyState
      icon="eye-off"
      title="No longer available"
      message="It was removed, or you do not have access to it."
    />
  ) : (
    <EmptyState
      icon="alert-circle"
      tone="danger"
      title="This did not load"
      message={getErrorMessage(error)}
      action={{ label: 'Retry', icon: 'refresh-cw', onPress: onRetry }}
    />
  );
}

/** What stands in for a query that has nothing to show: offline, failed or still loading. */
export function QueryFallback({ query, rows }: { query: QueryLike; rows?: number }): ReactNode {
  const { isOnline } = useSession();
  if (!isOnline && !query.isFetching && !isGone(query.error)) {
    return (
      <EmptyState
        icon="wifi-off"
        tone="warning"
        title="Not on this device yet"
        message="It will load as soon as you have a connection."
      />
    );
  }
  if (query.error && !query.isFetching) {
    return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  }
  return <Skeleton rows={rows} />;
}
