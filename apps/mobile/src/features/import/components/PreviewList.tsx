import { formatNumber } from '@toeboard/shared';
import type { ReactNode } from 'react';
import {
  Icon,
  QueryList,
  Row,
  Text,
  type EmptyStateProps,
  type QueryLike,
} from '../../../shared/ui';
import type { PreviewItem } from '../services/preview-items';

interface PreviewListProps {
  items: PreviewItem[];
  /** May exceed `items.length`, because the server truncates long lists. */
  totalCount: number;
  header: ReactNode;
  empty: EmptyStateProps;
}

export function PreviewList({ items, totalCount, ...list }: PreviewListProps): ReactNode {
  const query: QueryLike = { data: items, error: null, isFetching: false, refetch: () => {} };
  const omittedCount = totalCount - items.length;
  return (
    <QueryList
      {...list}
      query={query}
      items={items}
      keyExtractor={({ key }) => key}
      getSectionTitle={({ section }) => section}
      renderItem={({ title, subtitle, isProblem }) => (
        <Row
          title={title}
          subtitle={subtitle}
          leading={isProblem && <Icon name="alert-triangle" color="warning" />}
        />
      )}
      footer={
        omittedCount > 0 && (
          <Text variant="detail" color="muted" align="center">
            {`And ${formatNumber(omittedCount)} more`}
          </Text>
        )
      }
    />
  );
}
