import type { ReactNode } from 'react';
import { ApiError } from '../../api';
import { useSession } from '../../session';
import { Notice } from '../basics/Notice';
import { getErrorMessage } from '../error-message';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import type { QueryLike } from './query';
import { Skeleton } from './Skeleton';

export function isGone(error: unknown): boolean {
  return error instanceof ApiError && error.isInaccessible;
}

type Failure = EmptyStateProps & { message: string };

/** Describes why `query` has no data. Returns undefined while it is loading. */
function describeFailure(query: QueryLike, isOnline: boolean): Failure | undefined {
  if (query.isFetching) return undefined;
  if (isGone(query.error)) {
    return {
      icon: 'eye-off',
      title: 'No longer available',
      message: 'It was removed, or you do not have access to it.',
    };
  }
  if (!isOnline) {
    return {
      icon: 'wifi-off',
      tone: 'warning',
      title: 'Not on this device yet',
      message: 'It will load as soon as you have a connection.',
    };
  }
  if (!query.error) return undefined;
  return {
    icon: 'alert-circle',
    tone: 'danger',
    title: 'This did not load',
    message: getErrorMessage(query.error),
    action: { label: 'Retry', icon: 'refresh-cw', onPress: () => query.refetch() },
  };
}

interface QueryFallbackProps {
  query: QueryLike;
  /** Uses the compact layout, for one section of a screen. */
  inline?: boolean;
}

/** Rendered for a query that has no data: offline, failed or still loading. */
export function QueryFallback({ query, inline }: QueryFallbackProps): ReactNode {
  const failure = describeFailure(query, useSession().isOnline);
  if (!failure) return <Skeleton rows={inline ? 2 : 4} />;
  if (!inline) return <EmptyState {...failure} />;
  return <Notice tone="neutral" {...failure} action={failure.action || undefined} />;
}
