import type { Matrix, MatrixRow } from '@toeboard/contracts';
import { SHEET_HEADERS } from '@toeboard/shared';
import { useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { makeStyles, useIsWide } from '../../../shared/theme';
import {
  Card,
  EmptyState,
  useRefreshControl,
  VirtualList,
  type EmptyStateProps,
} from '../../../shared/ui';
import type { CellSelection } from '../services/cell-record';
import { computeMatrixLayout } from '../services/matrix-layout';
import { ColumnScroller } from './ColumnScroller';
import { MatrixHeader, MatrixRowView } from './MatrixLines';

interface MatrixTableProps {
  matrix: Matrix;
  /** The rows of `matrix` that pass the filters. */
  rows: readonly MatrixRow[];
  /** A new value scrolls back to the first row. */
  filterKey: string;
  /** Set when the rows span portals. */
  portalNamesById?: ReadonlyMap<string, string>;
  empty: EmptyStateProps;
  onOpenHolder(row: MatrixRow): void;
  onSelectCell(selection: CellSelection): void;
  onRefresh(): unknown;
}

/** A grid that is virtualized in both directions, with a fixed header and first column. */
export function MatrixTable({
  matrix,
  rows,
  filterKey,
  portalNamesById,
  empty,
  onRefresh,
  ...rowHandlers
}: MatrixTableProps): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  const { fontScale, width: windowWidth } = useWindowDimensions();
  const refreshControl = useRefreshControl(onRefresh);
  const [viewportWidth, setViewportWidth] = useState(windowWidth);

  const columnCount = matrix.columns.length;
  const layout = useMemo(
    () => computeMatrixLayout({ viewportWidth, columnCount, fontScale, isWide }),
    [viewportWidth, columnCount, fontScale, isWide],
  );

  return (
    <Card flush style={styles.fill}>
      <ColumnScroller
        columns={matrix.columns}
        layout={layout}
        viewportWidth={viewportWidth}
        onViewportWidthChange={setViewportWidth}
      >
        {matrix.rows.length > 0 && (
          <MatrixHeader layout={layout} nameHeader={SHEET_HEADERS[`${matrix.holder}Name`]} />
        )}
        <VirtualList
          key={filterKey}
          testID="matrix-rows"
          data={rows}
          keyExtractor={(row) => `${row.subcontractorId}/${row.workerId}`}
          renderItem={({ item, index }) => (
            <MatrixRowView
              {...rowHandlers}
              row={item}
              rowIndex={index}
              portalName={portalNamesById?.get(item.portalId)}
              layout={layout}
            />
          )}
          refreshControl={refreshControl}
          isFilterable
          ListEmptyComponent={<EmptyState {...empty} />}
        />
      </ColumnScroller>
    </Card>
  );
}

const useStyles = makeStyles(() => ({
  fill: { flex: 1 },
}));
