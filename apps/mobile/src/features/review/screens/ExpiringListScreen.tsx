import { counted, formatDate, isStaff, type RequirementResult } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { usePagedList, usePortals } from '../../../shared/api';
import type { ScreenProps } from '../../../shared/feature';
import { useToday } from '../../../shared/session';
import { Avatar, NotAllowedScreen, QueryList, Row, Screen, Text } from '../../../shared/ui';
import { defineExpiringList, listExpiringResults } from '../services/review-reads';

function ExpiryDate({ result: { endsOn, daysLeft } }: { result: RequirementResult }): ReactNode {
  return (
    <>
      <Text variant="mono" color="warning">
        {endsOn && formatDate(endsOn, 'dd MMM')}
      </Text>
      <Text variant="caption" color="muted">
        {daysLeft ? counted(daysLeft, 'day') : 'Today'}
      </Text>
    </>
  );
}

export function ExpiringListScreen({ navigation }: ScreenProps<'ExpiringList'>): ReactNode {
  const today = useToday();
  const subcontractors = usePagedList(defineExpiringList(today));
  const portals = usePortals().data ?? [];
  const rows = subcontractors.items.flatMap((subcontractor) =>
    listExpiringResults(subcontractor, today).map((result) => ({ subcontractor, result })),
  );

  // The list covers only the portals where the user is staff, so a guest's would always be empty.
  const isGuest = portals.length > 0 && !portals.some(({ role }) => isStaff(role));
  if (isGuest) return <NotAllowedScreen title="Expiring" />;

  return (
    <Screen title="Expiring" subtitle="Company qualifications, soonest first">
      <QueryList
        query={subcontractors}
        items={rows}
        keyExtractor={({ subcontractor, result }) => `${subcontractor.id}:${result.typeId}`}
        empty={{
          icon: 'check-circle',
          tone: 'success',
          title: 'Nothing is expiring',
          message: "Workers' qualifications are in each portal's training matrix.",
        }}
        renderItem={({ subcontractor, result }) => {
          const portal = portals.find(({ id }) => id === subcontractor.portalId);
          return (
            <Row
              leading={<Avatar name={subcontractor.companyName} />}
              title={subcontractor.companyName}
              subtitle={[result.name, portal?.name].filter(Boolean).join('\n')}
              trailing={<ExpiryDate result={result} />}
              onPress={() =>
                navigation.navigate('SubcontractorDetail', { subcontractorId: subcontractor.id })
              }
            />
          );
        }}
      />
    </Screen>
  );
}
