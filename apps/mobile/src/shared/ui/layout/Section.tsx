import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../theme';
import { Button } from '../basics/Button';
import { Text } from '../basics/Text';
import { Stack } from './Stack';

interface SectionHeadingProps {
  title: string;
  action?: { label: string; onPress(): void } | false;
}

export function SectionHeading({ title, action }: SectionHeadingProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <Text role="heading" aria-level={2} variant="overline" color="muted" style={styles.title}>
        {title}
      </Text>
      {action && <Button variant="link" {...action} style={styles.action} />}
    </View>
  );
}

export function Section({
  children,
  ...heading
}: SectionHeadingProps & { children: ReactNode }): ReactNode {
  return (
    <View>
      <SectionHeading {...heading} />
      <Stack>{children}</Stack>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingBottom: space.xs,
  },
  title: { flexShrink: 1, paddingVertical: space.sm },
  action: { marginVertical: -space.xs, justifyContent: 'flex-end' },
}));
