import type { ReactNode } from 'react';
import { ScrollBody } from '../layout/ScrollBody';
import { Screen } from '../layout/Screen';
import type { QueryLike } from './query';
import { isGone, QueryFallback } from './QueryFallback';

interface QueryViewProps<Data> {
  query: QueryLike<Data>;
  children(data: Data): ReactNode;
}

/** A cached copy outlives a failed refetch, but not the news that the record is gone. */
export function shownData<Data>(query: QueryLike<Data>): Data | undefined {
  return isGone(query.error) ? undefined : query.data;
}

/** One record as a screen's scrolling body, or with `inline` as a part of one. */
export function QueryView<Data>({
  query,
  inline,
  children,
}: QueryViewProps<Data> & { inline?: boolean }): ReactNode {
  const data = shownData(query);
  const content =
    data === undefined ? <QueryFallback query={query} inline={inline} /> : children(data);
  return inline ? content : <ScrollBody onRefresh={() => query.refetch()}>{content}</ScrollBody>;
}

/** Holds a screen's place until the record that it is built from has loaded. */
export function QueryScreen<Data>({
  query,
  title,
  children,
}: QueryViewProps<Data> & { title: string }): ReactNode {
  const data = shownData(query);
  if (data !== undefined) return children(data);
  return (
    <Screen scroll narrow={false} title={title}>
      <QueryFallback query={query} />
    </Screen>
  );
}
