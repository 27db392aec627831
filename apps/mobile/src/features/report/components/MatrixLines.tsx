import type { MatrixRow } from '@toeboard/contracts';
import { isBlockedByCompany, joinDetails } from '@toeboard/shared';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../../shared/theme';
import { Stack, Tappable, Text } from '../../../shared/ui';
import { ComplianceBadge } from '../../compliance/components/ComplianceBadge';
import type { CellSelection } from '../services/cell-record';
import type { MatrixLayout } from '../services/matrix-layout';
import { ScrollingColumns } from './ColumnScroller';
import { MatrixCellView } from './MatrixCellView';

interface MatrixHeaderProps {
  layout: MatrixLayout;
  nameHeader: string;
}

export function MatrixHeader({ layout, nameHeader }: MatrixHeaderProps): ReactNode {
  const styles = useStyles();
  const { nameWidth, statusWidth, columnWidth, headerHeight } = layout;
  const renderTitle = (title: string): ReactNode => (
    <Text variant="small" color="muted" numberOfLines={2}>
      {title}
    </Text>
  );
  return (
    <View style={[styles.line, { height: headerHeight }]}>
      <View style={[styles.pinned, { width: nameWidth }]}>{renderTitle(nameHeader)}</View>
      {statusWidth > 0 && (
        <View style={[styles.pinned, { width: statusWidth }]}>{renderTitle('Status')}</View>
      )}
      <ScrollingColumns
        renderColumn={(column, index) => (
          <View
            key={column.typeId}
            style={[styles.columnTitle, { left: index * columnWidth, width: columnWidth }]}
          >
            {renderTitle(column.name)}
          </View>
        )}
      />
    </View>
  );
}

interface HolderCellProps {
  row: MatrixRow;
  portalName: string | undefined;
  layout: MatrixLayout;
  onOpenHolder(row: MatrixRow): void;
}

const HolderCell = memo(function HolderCell({
  row,
  portalName,
  layout: { nameWidth, statusWidth },
  onOpenHolder,
}: HolderCellProps): ReactNode {
  const styles = useStyles();
  const hasStatusColumn = statusWidth > 0;
  const captions = [portalName, row.workerName && row.companyName, hasStatusColumn && row.trade];
  const caption = joinDetails(captions);
  const badges = (
    <Stack row wrap gap="xs">
      <ComplianceBadge evaluation={row} />
      {isBlockedByCompany(row) && (
        <Text variant="small" color="danger">
          Company not cleared
        </Text>
      )}
    </Stack>
  );

  return (
    <Tappable style={styles.holder} onPress={() => onOpenHolder(row)}>
      <View style={[styles.pinned, { width: nameWidth }]}>
        <Text variant={hasStatusColumn ? 'strong' : 'action'} numberOfLines={2}>
          {row.workerName ?? row.companyName}
        </Text>
        {caption !== '' && (
          <Text variant="caption" color="muted" numberOfLines={portalName ? 2 : 1}>
            {caption}
          </Text>
        )}
        {!hasStatusColumn && badges}
      </View>
      {hasStatusColumn && <View style={[styles.pinned, { width: statusWidth }]}>{badges}</View>}
    </Tappable>
  );
});

interface MatrixRowViewProps extends HolderCellProps {
  rowIndex: number;
  onSelectCell(selection: CellSelection): void;
}

export const MatrixRowView = memo(function MatrixRowView({
  row,
  rowIndex,
  layout,
  onSelectCell,
  ...holderProps
}: MatrixRowViewProps): ReactNode {
  const styles = useStyles();
  const { columnWidth, renderedColumnCount } = layout;
  return (
    <View style={[styles.line, styles.row]}>
      <HolderCell {...holderProps} row={row} layout={layout} />
      <ScrollingColumns
        rowIndex={rowIndex}
        renderColumn={(column, index) => (
          <MatrixCellView
            // A column that enters the window reuses the views of the one that left it.
            key={index % renderedColumnCount}
            row={row}
            column={column}
            cell={row.cells[index]}
            left={index * columnWidth}
            width={columnWidth}
            onSelect={onSelectCell}
          />
        )}
      />
    </View>
  );
});

const useStyles = makeStyles(({ colors, space }) => ({
  line: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.hairline },
  row: { minHeight: 62 },
  holder: { flexDirection: 'row' },
  pinned: {
    justifyContent: 'center',
    gap: 2,
    paddingLeft: space.md,
    paddingRight: space.xs,
    paddingVertical: space.sm,
  },
  columnTitle: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    justifyContent: 'center',
    paddingLeft: space.md,
    paddingRight: space.xs,
  },
}));
