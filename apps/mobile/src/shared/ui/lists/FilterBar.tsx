import type { ComponentProps, ReactNode } from 'react';
import { makeStyles, useIsWide } from '../../theme';
import { ChipRow } from '../basics/Chip';
import { SearchBox } from '../forms/SearchBox';
import { Stack } from '../layout/Stack';

type FilterBarProps = ComponentProps<typeof SearchBox> & { children: ReactNode };

/** A search box and filter chips: on one line in a wide window, and on two on a phone. */
export function FilterBar({ children, ...searchProps }: FilterBarProps): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  return (
    <Stack row={isWide} wrap={isWide} gap={isWide ? 'sm' : 'md'}>
      <Stack style={isWide && styles.wideSearch}>
        <SearchBox {...searchProps} />
      </Stack>
      <ChipRow>{children}</ChipRow>
    </Stack>
  );
}

const useStyles = makeStyles(() => ({ wideSearch: { flexGrow: 1, flexBasis: 240 } }));
