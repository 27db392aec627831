import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../theme';
import { Divider, RowGroup } from '../layout/Row';

export function Skeleton({ rows = 4 }: { rows?: number }): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading" aria-busy>
      <RowGroup>
        {Array.from({ length: rows }, (_, index) => (
          <View key={index}>
            <Divider />
            <View style={styles.row}>
              <View style={styles.tile} />
              <View style={styles.lines}>
                <View style={[styles.line, { width: index % 2 ? '45%' : '60%' }]} />
                <View style={[styles.line, { width: index % 2 ? '70%' : '35%' }]} />
              </View>
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: size.cardPadding,
    paddingVertical: space.md,
  },
  tile: { width: 40, height: 40, borderRadius: radius.md, backgroundColor: colors.hairline },
  lines: { flex: 1, gap: space.sm },
  line: { height: 11, borderRadius: radius.full, backgroundColor: colors.hairline },
}));
