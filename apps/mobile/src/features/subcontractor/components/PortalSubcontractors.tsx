import type { ComplianceStatus, Portal } from '@toeboard/contracts';
import { can, formatNumber, sumBy } from '@toeboard/shared';
import { useMemo, useState, type ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { Slot } from '../../../shared/feature';
import { useIsWide } from '../../../shared/theme';
import {
  AddButton,
  Button,
  Chip,
  FilterBar,
  Notice,
  QueryList,
  StatRow,
  type EmptyStateProps,
  type Stat,
} from '../../../shared/ui';
import { STATUS_BADGES } from '../../compliance/components/ComplianceBadge';
import { RequirementSetupNotice } from '../../qualification-type/components/RequirementSetupNotice';
import { useSubcontractorList } from '../hooks/useSubcontractorList';
import type { SubcontractorFilter } from '../services/subcontractor-filter';
import { MAX_OFFLINE_SUBCONTRACTORS } from '../services/subcontractor-reads';
import { OwnQualifications } from './OwnQualifications';
import { SubcontractorRow } from './SubcontractorRow';

const STAT_ORDER: ComplianceStatus[] = ['compliant', 'expiring', 'expired', 'missing'];

const NO_MATCHES: EmptyStateProps = {
  icon: 'search',
  title: 'No companies match',
  message: 'Try another name, or clear the filter.',
};

export function PortalSubcontractors({ portal }: { portal: Portal }): ReactNode {
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const [view, setView] = useState<'list' | 'matrix'>('list');
  const [q, setQ] = useState('');
  const [selection, setSelection] = useState<Omit<SubcontractorFilter, 'q'>>({});
  const filter = useMemo(() => ({ q, ...selection }), [q, selection]);
  const { query, items, counts, isTruncated } = useSubcontractorList(portal, filter);

  const ownCompany = items.find(({ id }) => id === portal.subcontractorId);
  const canAdd = can(portal, 'subcontractor.manage');
  const isFiltered = q !== '' || Object.keys(selection).length > 0;
  const showsNotCleared = selection.cleared === false;
  const totalCount = sumBy(STAT_ORDER, (status) => counts[status]);
  const isEmpty = query.data !== undefined && items.length === 0 && totalCount === 0 && !isFiltered;
  const stats = STAT_ORDER.map((status): Stat => ({
    label: STATUS_BADGES[status].label,
    tone: STATUS_BADGES[status].tone,
    value: counts[status],
    selected: selection.status === status,
    onPress: () => setSelection(selection.status === status ? {} : { status }),
  }));

  const openForm = (): void => navigation.navigate('SubcontractorForm', { portalId: portal.id });
  const noSubcontractors: EmptyStateProps = {
    icon: 'truck',
    title: 'No subcontractors yet',
    message: canAdd
      ? 'Add a company to see whether it is cleared to work.'
      : 'Companies appear here once a manager adds them.',
    action: canAdd && { label: 'Add a company', icon: 'plus', onPress: openForm },
    children: can(portal, 'import.run') && (
      <Button
        compact
        variant="secondary"
        label="Import a spreadsheet"
        onPress={() => navigation.navigate('Import', { portalId: portal.id })}
      />
    ),
  };

  // On a phone the matrix needs the whole screen.
  const viewSwitch = isWide ? (
    <>
      <Chip label="List" selected={view === 'list'} onPress={() => setView('list')} />
      <Chip label="Matrix" selected={view === 'matrix'} onPress={() => setView('matrix')} />
    </>
  ) : (
    <Chip
      icon="grid"
      label="Matrix"
      onPress={() => navigation.navigate('PortalMatrix', { portalId: portal.id })}
    />
  );

  const header = (
    <>
      <RequirementSetupNotice />
      {totalCount > 0 && <StatRow stats={stats} />}
      {!isEmpty && (
        <FilterBar placeholder="Search by name" onSearch={setQ}>
          {(showsNotCleared || totalCount > counts.cleared) && (
            <Chip
              label="Not cleared"
              count={totalCount - counts.cleared}
              selected={showsNotCleared}
              onPress={() => setSelection(showsNotCleared ? {} : { cleared: false })}
            />
          )}
          {viewSwitch}
          <Slot name="subcontractorTools" props={{ portal }} />
        </FilterBar>
      )}
      {isTruncated && (
        <Notice
          tone="warning"
          message={`Only the first ${formatNumber(MAX_OFFLINE_SUBCONTRACTORS)} companies are available offline.`}
        />
      )}
    </>
  );

  return (
    <>
      {isWide && view === 'matrix' ? (
        <Slot name="subcontractorMatrix" props={{ portal, viewSwitch }} />
      ) : (
        <QueryList
          query={query}
          items={items}
          keyExtractor={({ id }) => id}
          header={portal.role !== 'subcontractor' && header}
          footer={ownCompany && <OwnQualifications subcontractor={ownCompany} portal={portal} />}
          empty={isFiltered ? NO_MATCHES : noSubcontractors}
          renderItem={(subcontractor) => <SubcontractorRow subcontractor={subcontractor} />}
        />
      )}
      {canAdd && <AddButton label="Add subcontractor" onPress={openForm} />}
    </>
  );
}
