import type { CalendarDate, MatrixCell } from '@toeboard/contracts';
import {
  COMPLIANCE_LABELS,
  formatDate,
  getUndatedCellLabel,
  isCellWaived,
  NOT_REQUIRED_LABEL,
} from '@toeboard/shared';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../../shared/theme';
import { Badge, Tappable, Text, type BadgeProps } from '../../../shared/ui';
import { STATUS_BADGES } from '../../compliance/components/ComplianceBadge';
import type { CellSelection } from '../services/cell-record';

const WAIVED_STYLE: Partial<BadgeProps> = { tone: 'info', icon: 'unlock', outlined: false };

// `formatDate` goes through Intl, which is too slow to call for every cell during a scroll.
const labelsByDate = new Map<CalendarDate, string>();

function getDateLabel(date: CalendarDate): string {
  const label = labelsByDate.get(date) ?? formatDate(date);
  labelsByDate.set(date, label);
  return label;
}

function getCellBadge(cell: MatrixCell): BadgeProps {
  return {
    ...STATUS_BADGES[cell.status],
    ...(isCellWaived(cell) && WAIVED_STYLE),
    label: cell.endsOn ? getDateLabel(cell.endsOn) : getUndatedCellLabel(cell),
    mono: cell.endsOn !== null,
  };
}

function describeCell({ status, endsOn, waivedUntil }: MatrixCell): string {
  const parts = [
    COMPLIANCE_LABELS[status],
    endsOn && getDateLabel(endsOn),
    waivedUntil && `waived until ${getDateLabel(waivedUntil)}`,
  ];
  return parts.filter(Boolean).join(', ');
}

interface MatrixCellViewProps extends Omit<CellSelection, 'cell'> {
  cell: MatrixCell | null | undefined;
  left: number;
  width: number;
  onSelect(selection: CellSelection): void;
}

export const MatrixCellView = memo(function MatrixCellView({
  row,
  column,
  cell,
  left,
  width,
  onSelect,
}: MatrixCellViewProps): ReactNode {
  const style = [useStyles().cell, { left, width }];
  if (!cell) {
    return (
      <View style={style}>
        <Text variant="caption" color="muted">
          {NOT_REQUIRED_LABEL}
        </Text>
      </View>
    );
  }
  return (
    <Tappable
      aria-label={`${row.workerName ?? row.companyName}, ${column.name}: ${describeCell(cell)}`}
      style={style}
      onPress={() => onSelect({ row, column, cell })}
    >
      <Badge {...getCellBadge(cell)} />
    </Tappable>
  );
});

const useStyles = makeStyles(({ space }) => ({
  cell: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    justifyContent: 'center',
    paddingLeft: space.md,
  },
}));
