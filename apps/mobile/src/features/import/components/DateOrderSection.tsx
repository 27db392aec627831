import { dateOrderSchema, type DateOrder } from '@toeboard/contracts';
import { formatDate, type DateOrderAnalysis } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { CheckRow, Notice, RowGroup, Section, Stack } from '../../../shared/ui';

const ORDER_LABELS: Record<DateOrder, string> = { dmy: 'Day first', mdy: 'Month first' };

interface DateOrderSectionProps {
  analysis: DateOrderAnalysis;
  /** The user's choice, which overrides the detected order. */
  value: DateOrder | undefined;
  onChange(dateOrder: DateOrder): void;
}

export function DateOrderSection({ analysis, value, onChange }: DateOrderSectionProps): ReactNode {
  const { dependsOnOrder, detectedOrder, hasMixedOrders, ambiguousDate } = analysis;
  if (!dependsOnOrder) return null;

  return (
    <Section title={detectedOrder ? 'Date order, found in the file' : 'How are dates written?'}>
      {hasMixedOrders && (
        <Notice
          tone="warning"
          message="This file mixes both orders. The preview lists the dates that do not fit your choice."
        />
      )}
      <Stack role="radiogroup" aria-label="Date order">
        <RowGroup>
          {dateOrderSchema.options.map((order) => (
            <CheckRow
              key={order}
              role="radio"
              title={ORDER_LABELS[order]}
              subtitle={
                ambiguousDate && `${ambiguousDate.text} is ${formatDate(ambiguousDate[order])}`
              }
              checked={order === (value ?? detectedOrder)}
              onPress={() => onChange(order)}
            />
          ))}
        </RowGroup>
      </Stack>
    </Section>
  );
}
