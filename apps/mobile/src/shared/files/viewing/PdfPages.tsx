import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice, type PdfViewProps } from '../../device';
import { makeStyles } from '../../theme';
import { Spinner, Text } from '../../ui';

/** The device's PDF view with a page counter. Fills its parent. */
export function PdfPages(props: Omit<PdfViewProps, 'style' | 'onPage'>): ReactNode {
  const styles = useStyles();
  const { PdfView } = useDevice().views;
  const [pageLabel, setPageLabel] = useState<string>();

  return (
    <>
      <PdfView
        {...props}
        style={StyleSheet.absoluteFill}
        onPage={(pageNumber, pageCount) => setPageLabel(`${pageNumber} / ${pageCount}`)}
      />
      {pageLabel ? (
        <View style={styles.counter}>
          <Text variant="small" color="paper">
            {pageLabel}
          </Text>
        </View>
      ) : (
        <View style={[StyleSheet.absoluteFill, styles.loading]}>
          <Spinner />
        </View>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  loading: { justifyContent: 'center' },
  counter: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.full,
    backgroundColor: colors.ink,
    pointerEvents: 'none',
  },
}));
