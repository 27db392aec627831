import { isAwaitingVerification, isTaskOpen } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { usePortal, useRead } from '../../../shared/api';
import type { ScreenProps } from '../../../shared/feature';
import { useToday } from '../../../shared/session';
import { QueryList, Screen } from '../../../shared/ui';
import { TaskRow } from '../../task/components/TaskRow';
import { useCorrectiveActions } from '../../task/hooks/useTasks';
import { ActionAgeChart } from '../components/trends/BarCharts';
import { defineTrendsRead } from '../services/inspection-reads';

export function CorrectiveActionsScreen({ route }: ScreenProps<'CorrectiveActions'>): ReactNode {
  const { portalId } = route.params;
  const portal = usePortal(portalId).data;
  const today = useToday();
  const trends = useRead(
    portal?.modules.includes('inspections') ? defineTrendsRead(portalId) : null,
  ).data;
  const actions = useCorrectiveActions({ portalId, state: 'unresolved' });
  const openActions = actions.items.filter(isTaskOpen);

  return (
    <Screen title="Corrective actions" subtitle={portal?.name}>
      <QueryList
        query={actions}
        items={[...actions.items.filter(isAwaitingVerification), ...openActions]}
        keyExtractor={({ id }) => id}
        getSectionTitle={(task) => (isTaskOpen(task) ? 'Open, oldest first' : 'To verify')}
        footer={trends && openActions.length > 0 && <ActionAgeChart trends={trends} />}
        empty={{
          icon: 'check-circle',
          title: portal?.role === 'client' ? 'None assigned to you' : 'Nothing to fix or verify',
          message: 'Actions are raised from failed inspection items and from hazard reports.',
        }}
        renderItem={(task) => (
          <TaskRow task={task} portal={portal} today={today} subtitle={task.assigneeName ?? ''} />
        )}
      />
    </Screen>
  );
}
