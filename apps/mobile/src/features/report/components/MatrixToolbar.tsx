import type { Holder, MatrixQuery, MatrixRow } from '@toeboard/contracts';
import { MATRIX_TITLES } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { makeStyles, useIsWide } from '../../../shared/theme';
import { Chip, ChipRow, createOptions, SearchBox, Stack, useActionSheet } from '../../../shared/ui';
import type { MatrixFilter } from '../services/matrix-filter';
import { AsOfChip } from './AsOfChip';

/** The chart is the control of the `forecast` filter. */
const FILTER_OPTIONS = createOptions({
  all: 'All',
  notCleared: 'Not cleared',
  expiring: 'Expiring',
});

const HOLDER_LABELS: Record<Holder, string> = { company: 'Companies', worker: 'Workers' };

interface MatrixToolbarProps {
  query: MatrixQuery;
  canSeeWorkers: boolean;
  filter: MatrixFilter;
  rowsByFilter: Record<MatrixFilter, MatrixRow[]> | undefined;
  viewSwitch: ReactNode;
  onChangeQuery(patch: Partial<MatrixQuery>): void;
  onChangeFilter(filter: MatrixFilter): void;
  onSearch(text: string): void;
}

export function MatrixToolbar({
  query,
  canSeeWorkers,
  filter,
  rowsByFilter,
  viewSwitch,
  onChangeQuery,
  onChangeFilter,
  onSearch,
}: MatrixToolbarProps): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  const showActions = useActionSheet();

  function chooseHolder(): Promise<void> {
    return showActions({
      title: 'Rows of the matrix',
      actions: createOptions(HOLDER_LABELS).map(({ value, label }) => ({
        label,
        detail: MATRIX_TITLES[value],
        selected: value === query.holder,
        onPress: () => onChangeQuery({ holder: value }),
      })),
    });
  }

  const searchBox = (
    <Stack style={styles.search}>
      <SearchBox placeholder={isWide ? 'Name or trade' : 'Search'} onSearch={onSearch} />
    </Stack>
  );
  const holderChip = canSeeWorkers && (
    <Chip label={HOLDER_LABELS[query.holder]} endIcon="chevron-down" onPress={chooseHolder} />
  );
  const filterChips = FILTER_OPTIONS.map(({ value, label }) => (
    <Chip
      key={value}
      label={label}
      count={rowsByFilter?.[value].length}
      selected={value === filter}
      onPress={() => onChangeFilter(value)}
    />
  ));
  const asOfChip = <AsOfChip asOf={query.asOf} onChange={(asOf) => onChangeQuery({ asOf })} />;

  if (isWide) {
    return (
      <Stack row wrap gap="sm">
        {searchBox}
        {filterChips}
        {holderChip}
        {asOfChip}
        <Stack row gap="sm">
          {viewSwitch}
        </Stack>
      </Stack>
    );
  }
  return (
    <Stack gap="sm">
      <Stack row wrap gap="sm">
        {searchBox}
        {asOfChip}
      </Stack>
      <ChipRow>
        {holderChip}
        {filterChips}
      </ChipRow>
    </Stack>
  );
}

const useStyles = makeStyles(() => ({
  search: { flexGrow: 1, flexBasis: 150 },
}));
