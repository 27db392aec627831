import type { ImportColumn } from '@toeboard/contracts';
import type { ReactNode } from 'react';
import { makeStyles, useIsWide } from '../../../shared/theme';
import { Icon, Row, Stack, Text } from '../../../shared/ui';

interface ColumnRowProps {
  column: ImportColumn;
  targetText: string;
  onPress(): void;
}

export function ColumnRow({ column, targetText, onPress }: ColumnRowProps): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  const { header, field, samples } = column;
  const color = field ? 'success' : 'muted';
  const target = (
    <Stack row gap="sm" style={isWide ? styles.besideHeader : styles.belowHeader}>
      <Icon name={field ? 'check-circle' : 'minus-circle'} size={16} color={color} />
      <Text variant="label" color={color} style={styles.targetText}>
        {targetText}
      </Text>
    </Stack>
  );

  return (
    <Row
      chevron
      singleLine
      aria-label={`${header}: ${targetText}`}
      title={header}
      subtitle={samples.join('  ·  ') || 'Empty'}
      indicator={isWide && target}
      onPress={onPress}
    >
      {!isWide && target}
    </Row>
  );
}

const useStyles = makeStyles(({ space }) => ({
  besideHeader: { width: '40%' },
  belowHeader: { paddingTop: space.xs },
  targetText: { flex: 1 },
}));
