import type { Matrix, MatrixQuery, Portal } from '@toeboard/contracts';
import { formatDate, NO_REQUIREMENTS } from '@toeboard/shared';
import { useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePortals } from '../../../shared/api';
import { useToday } from '../../../shared/session';
import { makeStyles } from '../../../shared/theme';
import { Notice, QueryFallback, Stack, type EmptyStateProps } from '../../../shared/ui';
import { useMatrix } from '../hooks/useMatrix';
import { useOpenHolder } from '../hooks/useOpenHolder';
import type { CellSelection } from '../services/cell-record';
import { groupRowsByFilter, searchRows, type MatrixFilter } from '../services/matrix-filter';
import { CellSheet } from './CellSheet';
import { ExpiryChart } from './ExpiryChart';
import { ExportButton } from './ExportButton';
import { MatrixTable } from './MatrixTable';
import { MatrixToolbar } from './MatrixToolbar';

/** Below this window height, in points at the user's text size, the chart would crowd out the rows. */
const MIN_HEIGHT_FOR_CHART = 620;

function getEmptyState({ holder, rows }: Matrix, isPast: boolean): EmptyStateProps {
  const holders = holder === 'worker' ? 'workers' : 'companies';
  if (rows.length > 0) {
    return {
      icon: 'search',
      title: `No ${holders} match`,
      message: 'Try another name, or choose All.',
    };
  }
  if (isPast) {
    return {
      icon: 'calendar',
      title: `No ${holders} on that day`,
      message: 'History starts on the day that each was added. Choose a later date.',
    };
  }
  return {
    icon: 'grid',
    title: `No ${holders} yet`,
    message: 'They appear here once they are added or imported.',
  };
}

interface MatrixViewProps {
  /** Omit it for every active portal. */
  portal?: Portal;
  viewSwitch?: ReactNode;
}

export function MatrixView({ portal, viewSwitch }: MatrixViewProps): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const openHolder = useOpenHolder();
  const portals = usePortals().data;
  const { height, fontScale } = useWindowDimensions();
  const [options, setOptions] = useState<Omit<MatrixQuery, 'portalId'>>({ holder: 'company' });
  const [filter, setFilter] = useState<MatrixFilter>('all');
  const [searchText, setSearchText] = useState('');
  const [selection, setSelection] = useState<CellSelection>();
  const query = { ...options, portalId: portal?.id };
  const result = useMatrix(query);

  const rowsByFilter = useMemo(() => result.data && groupRowsByFilter(result.data), [result.data]);
  const rows = useMemo(
    () => searchRows(rowsByFilter?.[filter] ?? [], searchText),
    [rowsByFilter, filter, searchText],
  );
  const portalNamesById = useMemo(
    () => new Map(portals?.map(({ id, name }) => [id, name])),
    [portals],
  );
  const selectedPortal = portal ?? portals?.find(({ id }) => id === selection?.row.portalId);
  const isPast = query.asOf !== undefined;
  const showsChart = searchText === '' && height / fontScale >= MIN_HEIGHT_FOR_CHART;

  const renderMatrix = (matrix: Matrix): ReactNode => (
    <>
      {!isPast && matrix.date < today && !result.isFetching && (
        <Notice
          tone="warning"
          message={`This copy is from ${formatDate(matrix.date)}. Connect to see today.`}
        />
      )}
      {matrix.rows.length > 0 && matrix.columns.length === 0 && (
        <Notice
          message={`${NO_REQUIREMENTS}. Each required qualification type becomes a column.`}
        />
      )}
      {showsChart && matrix.columns.length > 0 && (
        <ExpiryChart
          matrix={matrix}
          isSelected={filter === 'forecast'}
          onPress={() => setFilter(filter === 'forecast' ? 'all' : 'forecast')}
        />
      )}
      <MatrixTable
        key={`${matrix.holder}/${matrix.columns.length}`}
        matrix={matrix}
        rows={rows}
        filterKey={`${filter}/${searchText}`}
        portalNamesById={portal ? undefined : portalNamesById}
        empty={getEmptyState(matrix, isPast)}
        onOpenHolder={openHolder}
        onSelectCell={setSelection}
        onRefresh={result.refetch}
      />
    </>
  );

  return (
    <Stack fill gutter style={styles.view}>
      <ExportButton portal={portal} defaults={{ kind: query.holder, asOf: query.asOf }} />
      <MatrixToolbar
        query={query}
        canSeeWorkers={portal?.role !== 'client'}
        filter={filter}
        rowsByFilter={rowsByFilter}
        viewSwitch={viewSwitch}
        onChangeQuery={(patch) => setOptions({ ...options, ...patch })}
        onChangeFilter={setFilter}
        onSearch={setSearchText}
      />
      {result.data ? renderMatrix(result.data) : <QueryFallback query={result} />}
      {selection && selectedPortal && (
        <CellSheet
          portal={selectedPortal}
          selection={selection}
          isPast={isPast}
          onHidden={() => setSelection(undefined)}
        />
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ space }) => ({
  view: { paddingBottom: space.md },
}));
