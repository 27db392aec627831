import type { Portal } from '@toeboard/contracts';
import { can, INSPECTION_FOLDER, isStaff } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { usePagedList } from '../../../shared/api';
import { useIsWide } from '../../../shared/theme';
import {
  Button,
  EmptyState,
  InHeader,
  QueryList,
  ScrollBody,
  Stack,
  type EmptyStateProps,
} from '../../../shared/ui';
import { DocumentRow } from '../../document/components/DocumentRow';
import { defineDocumentPages, hasFile } from '../../document/services/document-reads';
import { ReportHazardButton } from '../../hazard/components/HazardEntryPoints';
import { useInspectionList } from '../hooks/useInspections';
import { DraftList } from './DraftList';
import { InspectionRow } from './InspectionRow';
import { TrendsOverview } from './trends/TrendsOverview';

const NO_REPORTS: EmptyStateProps = {
  icon: 'file-text',
  title: 'No reports yet',
  message: 'Inspection reports appear here when the team shares them with you.',
};

function MainButtons({ portal }: { portal: Portal }): ReactNode {
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const startButton = can(portal, 'inspection.run') && (
    <Button
      compact={isWide}
      grow={!isWide}
      label="Start inspection"
      onPress={() => navigation.navigate('StartInspection', { portalId: portal.id })}
    />
  );
  const reportButton = <ReportHazardButton portal={portal} />;
  return isWide ? (
    <InHeader>
      {reportButton}
      {startButton}
    </InHeader>
  ) : (
    <Stack row wrap gap="sm">
      {startButton}
      {reportButton}
    </Stack>
  );
}

function FiledReports({ portal }: { portal: Portal }): ReactNode {
  const reports = usePagedList(defineDocumentPages(portal.id, { folder: INSPECTION_FOLDER }));
  return (
    <QueryList
      title="Reports"
      query={reports}
      items={reports.items.filter(hasFile)}
      keyExtractor={({ id }) => id}
      header={<MainButtons portal={portal} />}
      empty={NO_REPORTS}
      renderItem={(document) => <DocumentRow document={document} />}
    />
  );
}

function InspectionList({ portal }: { portal: Portal }): ReactNode {
  const inspections = useInspectionList(portal.id);
  return (
    <QueryList
      title="Finished"
      query={inspections}
      items={inspections.items}
      keyExtractor={({ id }) => id}
      header={
        <>
          <MainButtons portal={portal} />
          <DraftList portals={[portal]} />
          <TrendsOverview portalId={portal.id} />
        </>
      }
      empty={{
        icon: 'clipboard',
        title: 'No finished inspections yet',
        message: isStaff(portal.role)
          ? 'Start one from a checklist. It works with no signal.'
          : 'Inspections of your company appear here when they are finished.',
      }}
      renderItem={(inspection) => <InspectionRow inspection={inspection} />}
    />
  );
}

export function PortalInspections({ portal }: { portal: Portal }): ReactNode {
  if (portal.role !== 'client') return <InspectionList portal={portal} />;
  if (portal.modules.includes('documents')) return <FiledReports portal={portal} />;
  return (
    <ScrollBody>
      <MainButtons portal={portal} />
      <EmptyState {...NO_REPORTS} />
    </ScrollBody>
  );
}
