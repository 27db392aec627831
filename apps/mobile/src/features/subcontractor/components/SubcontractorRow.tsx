import type { Subcontractor } from '@toeboard/contracts';
import { counted, formatBadgeReason, joinDetails } from '@toeboard/shared';
import { memo, type ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { makeStyles, useIsWide } from '../../../shared/theme';
import { Avatar, Row, Stack, Text } from '../../../shared/ui';
import { ComplianceBadge } from '../../compliance/components/ComplianceBadge';
import { useEvaluation } from '../../compliance/hooks/useEvaluation';

interface SubcontractorRowProps {
  subcontractor: Subcontractor;
  /** Rendered below the subtitle. */
  children?: ReactNode;
}

export const SubcontractorRow = memo(function SubcontractorRow({
  subcontractor,
  children,
}: SubcontractorRowProps): ReactNode {
  const { id, companyName, trade, workerCount } = subcontractor;
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const evaluation = useEvaluation(subcontractor);
  const reason = formatBadgeReason(evaluation);
  const description = joinDetails([trade, workerCount && counted(workerCount, 'worker')]);
  const badge = <ComplianceBadge evaluation={evaluation} />;
  const rowProps = {
    title: companyName,
    children,
    leading: <Avatar name={companyName} />,
    onPress: (): void => navigation.navigate('SubcontractorDetail', { subcontractorId: id }),
  };

  if (!isWide) return <Row {...rowProps} subtitle={reason ?? description} trailing={badge} />;
  return (
    <Row
      {...rowProps}
      chevron
      subtitle={description}
      indicator={
        <Stack row style={styles.columns}>
          <Stack row wrap gap="xs" style={styles.badgeColumn}>
            {badge}
          </Stack>
          <Stack fill>
            <Text variant="detail" color="muted">
              {reason}
            </Text>
          </Stack>
        </Stack>
      }
    />
  );
});

const useStyles = makeStyles(() => ({
  columns: { width: '60%' },
  badgeColumn: { width: '37%' },
}));
