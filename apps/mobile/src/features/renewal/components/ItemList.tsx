import type { RenewalItem } from '@toeboard/contracts';
import { formatItemLabel, formatItemReason, getItemKey, needsSubmission } from '@toeboard/shared';
import { useState, type ReactNode } from 'react';
import { Badge, Row, RowGroup } from '../../../shared/ui';
import { STATUS_BADGES } from '../../compliance/components/ComplianceBadge';
import { RecordBadge } from '../../qualification/components/RecordRow';

const ROWS_PER_EXPANSION = 50;

function ItemBadge({ status }: Pick<RenewalItem, 'status'>): ReactNode {
  return status === 'missing' ? (
    <Badge {...STATUS_BADGES.missing} />
  ) : (
    <RecordBadge status={status} />
  );
}

interface ItemListProps<Item> {
  items: readonly Item[];
  initialRowCount: number;
  /** Not offered for an item that is already in review. */
  onSelect?(item: Item): void;
}

export function ItemList<Item extends RenewalItem>({
  items,
  initialRowCount,
  onSelect,
}: ItemListProps<Item>): ReactNode {
  const [rowCount, setRowCount] = useState(initialRowCount);
  const hiddenCount = items.length - rowCount;
  return (
    <RowGroup>
      {items.slice(0, rowCount).map((item) => {
        const onPress = onSelect && needsSubmission(item) ? (): void => onSelect(item) : undefined;
        return (
          <Row
            key={getItemKey(item)}
            title={formatItemLabel(item)}
            subtitle={formatItemReason(item)}
            trailing={<ItemBadge status={item.status} />}
            chevron={onPress !== undefined}
            onPress={onPress}
          />
        );
      })}
      {hiddenCount > 0 && (
        <Row
          color="accent"
          icon="chevron-down"
          title={`Show ${Math.min(hiddenCount, ROWS_PER_EXPANSION)} more`}
          onPress={() => setRowCount(rowCount + ROWS_PER_EXPANSION)}
        />
      )}
    </RowGroup>
  );
}
