import type { Portal } from '@toeboard/contracts';
import { formatNumber, PORTAL_TYPE_LABELS } from '@toeboard/shared';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { makeStyles, type Tone } from '../../../shared/theme';
import { Card, Icon, ShareBar, Stack, Text } from '../../../shared/ui';
import { PortalIcon } from './PortalIcon';

function Count({ value, label, tone }: { value: number; label: string; tone?: Tone }): ReactNode {
  return (
    <Text variant="caption" color="muted">
      <Text variant="mono" color={value > 0 ? tone : undefined}>
        {formatNumber(value)}
      </Text>{' '}
      {label}
    </Text>
  );
}

/** Memoized because the list stays mounted below other screens, and every task change refetches it. */
export const PortalCard = memo(function PortalCard({ portal }: { portal: Portal }): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { counts, modules } = portal;
  const hasTasks = modules.includes('tasks');
  const hasSubcontractors = modules.includes('subcontractors');
  const companyCount = counts.compliant + counts.expiring + counts.expired + counts.missing;

  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate('PortalHome', { portalId: portal.id })}
    >
      <Stack row>
        <PortalIcon portal={portal} />
        <Stack fill gap="none">
          <Text variant="subheading" numberOfLines={2}>
            {portal.name}
          </Text>
          <Text variant="caption" color="muted">
            {PORTAL_TYPE_LABELS[portal.typeLabel]}
          </Text>
        </Stack>
        <Icon name="chevron-right" size={18} color="muted" />
      </Stack>
      {companyCount > 0 && (
        <ShareBar
          parts={[
            { value: counts.compliant, tone: 'success' },
            { value: counts.expiring, tone: 'warning' },
            { value: counts.expired + counts.missing, tone: 'danger' },
          ]}
        />
      )}
      {(hasTasks || hasSubcontractors) && (
        <View style={styles.counts}>
          <Stack row wrap gap="lg">
            {hasTasks && (
              <Count
                value={counts.openTasks}
                label={counts.openTasks === 1 ? 'open task' : 'open tasks'}
              />
            )}
            {hasSubcontractors && (
              <Count value={counts.expiringQualifications} label="expiring" tone="warning" />
            )}
          </Stack>
          {companyCount > 0 && (
            <Text variant="caption" color="muted">
              {formatNumber(counts.cleared)} of {formatNumber(companyCount)} cleared
            </Text>
          )}
        </View>
      )}
    </Card>
  );
});

const useStyles = makeStyles(({ space }) => ({
  card: { flexGrow: 1, justifyContent: 'space-between' },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.lg,
    rowGap: space.xs,
  },
}));
