import { can } from '@toeboard/shared';
import { useState, type ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { usePagedList } from '../../../shared/api';
import type { ScreenProps } from '../../../shared/feature';
import {
  AddButton,
  Chip,
  FilterBar,
  NotAllowedScreen,
  QueryList,
  Screen,
} from '../../../shared/ui';
import {
  SubcontractorLoader,
  type SubcontractorProps,
} from '../../subcontractor/components/SubcontractorLoader';
import { WorkerRow } from '../components/WorkerRow';
import { usePrintCards } from '../hooks/usePrintCards';
import { defineWorkerList } from '../services/worker-reads';

function getEmptyText(q: string, removed: boolean): { title: string; message: string } {
  if (q) return { title: 'No worker has that name', message: 'Try a part of the name.' };
  if (removed) return { title: 'No removed workers', message: 'Those who leave are kept here.' };
  return {
    title: 'No workers yet',
    message: "A manager or the company's contact adds them. Each gets a card for the gate.",
  };
}

function WorkerList({ subcontractor, portal }: SubcontractorProps): ReactNode {
  const { id: subcontractorId, companyName, workerCount } = subcontractor;
  const navigation = useAppNavigation();
  const [q, setQ] = useState('');
  const [removed, setRemoved] = useState(false);
  const workers = usePagedList(defineWorkerList(subcontractorId, { q, removed }), {
    keepPrevious: true,
  });
  const { printCompanyCards, isPrinting } = usePrintCards(subcontractor);

  return (
    <Screen title="Workers" subtitle={`${companyName} · ${portal.name}`}>
      <QueryList
        query={workers}
        items={workers.items}
        keyExtractor={({ id }) => id}
        renderItem={(worker) => <WorkerRow worker={worker} />}
        empty={{ icon: 'users', ...getEmptyText(q, removed) }}
        header={
          <FilterBar placeholder="Search by name" onSearch={setQ}>
            <Chip label="Current" selected={!removed} onPress={() => setRemoved(false)} />
            <Chip label="Removed" selected={removed} onPress={() => setRemoved(true)} />
            {Boolean(workerCount) && (
              <Chip
                icon="printer"
                label="Print cards"
                disabled={isPrinting}
                onPress={printCompanyCards}
              />
            )}
          </FilterBar>
        }
      />
      {can(portal, 'worker.manage') && (
        <AddButton
          label="Add worker"
          onPress={() => navigation.navigate('WorkerForm', { subcontractorId })}
        />
      )}
    </Screen>
  );
}

export function WorkersScreen({ route }: ScreenProps<'Workers'>): ReactNode {
  return (
    <SubcontractorLoader subcontractorId={route.params.subcontractorId} title="Workers">
      {(props) =>
        props.portal.role === 'client' ? (
          <NotAllowedScreen title="Workers" />
        ) : (
          <WorkerList {...props} />
        )
      }
    </SubcontractorLoader>
  );
}
