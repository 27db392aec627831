import type { ReviewItem } from '@toeboard/contracts';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { usePagedList } from '../../../shared/api';
import type { ScreenProps } from '../../../shared/feature';
import { EmptyState, QueryScreen, Screen } from '../../../shared/ui';
import { ReviewForm } from '../components/ReviewForm';
import { reviewQueueList } from '../services/review-reads';

/** Reviews one record of the queue, and then moves on to the next. */
export function ReviewRecordScreen({ route, navigation }: ScreenProps<'ReviewRecord'>): ReactNode {
  const { qualificationId } = route.params;
  const queue = usePagedList(reviewQueueList, { tracksRefetch: true });
  const index = queue.items.findIndex(({ id }) => id === qualificationId);
  const queuedRecord = queue.items[index];

  // The open record stays on screen when it leaves the queue, so that no tap lands on another one.
  const [opened, setOpened] = useState<{ record: ReviewItem; index: number }>();
  const [isFinished, setIsFinished] = useState(false);
  if (queuedRecord && queuedRecord.id !== opened?.record.id)
    setOpened({ record: queuedRecord, index });

  // A record that was opened from its company can be on a later page of the queue.
  const isSearching = !opened && (queue.hasNextPage || queue.isFetching);
  const fetchNextPage = useEffectEvent(queue.fetchNextPage);
  useEffect(() => {
    if (!opened && queue.hasNextPage) void fetchNextPage();
  }, [opened, queue.hasNextPage, queue.items.length, queue.fetchedAt]);

  const otherRecords = queue.items.filter(({ id }) => id !== qualificationId);
  const nextRecord = otherRecords[opened?.index ?? 0] ?? otherRecords[0];

  function openNextRecord(): void {
    setIsFinished(!nextRecord);
    if (nextRecord) navigation.setParams({ qualificationId: nextRecord.id });
  }

  if (opened?.record.id === qualificationId && !isFinished) {
    return (
      <ReviewForm
        key={qualificationId}
        record={opened.record}
        onSkip={nextRecord && openNextRecord}
        onReviewed={openNextRecord}
      />
    );
  }

  return (
    <QueryScreen query={isSearching ? { ...queue, data: undefined } : queue} title="Review">
      {() => (
        <Screen scroll title="Review">
          {nextRecord ? (
            <EmptyState
              icon="eye-off"
              title="This record is no longer waiting"
              action={{ label: 'Review the next', onPress: openNextRecord }}
            />
          ) : (
            <EmptyState
              icon="check-circle"
              tone="success"
              title="All reviewed"
              message="Nothing else is waiting for you."
              action={{ label: 'Done', onPress: () => navigation.popToTop() }}
            />
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}
