import type { Portal } from '@toeboard/contracts';
import { can } from '@toeboard/shared';
import { useState, type ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { Button, QueryView, Row, RowGroup, Section } from '../../../shared/ui';
import { useInspectionList } from '../hooks/useInspections';
import { InspectionRow } from './InspectionRow';

const INITIAL_ROW_COUNT = 3;
const ROWS_PER_STEP = 10;

interface SubcontractorInspectionsProps {
  portal: Portal;
  subcontractorId: string;
}

function RecentInspections({ portal, subcontractorId }: SubcontractorInspectionsProps): ReactNode {
  const navigation = useAppNavigation();
  const inspections = useInspectionList(portal.id, subcontractorId);
  const { items, hasNextPage } = inspections;
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

  const startInspection = (): void =>
    navigation.navigate('StartInspection', { portalId: portal.id, subcontractorId });

  function showMore(): void {
    setRowCount(rowCount + ROWS_PER_STEP);
    if (hasNextPage && rowCount + ROWS_PER_STEP > items.length) void inspections.fetchNextPage();
  }

  return (
    <Section
      title="Inspections"
      action={can(portal, 'inspection.run') && { label: 'Inspect', onPress: startInspection }}
    >
      <QueryView inline query={inspections}>
        {() => (
          <RowGroup>
            {items.slice(0, rowCount).map((inspection) => (
              <InspectionRow key={inspection.id} inspection={inspection} />
            ))}
            {items.length === 0 && <Row icon="clipboard" title="No inspections yet" />}
          </RowGroup>
        )}
      </QueryView>
      {(items.length > rowCount || hasNextPage) && (
        <Button variant="link" label="Show more inspections" onPress={showMore} />
      )}
    </Section>
  );
}

export function SubcontractorInspections(props: SubcontractorInspectionsProps): ReactNode {
  const { modules, role } = props.portal;
  return modules.includes('inspections') && role !== 'client' && <RecentInspections {...props} />;
}
