import type { Portal } from '@toeboard/contracts';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { usePortals } from '../../../shared/api';
import { useDraftRecords } from '../../../shared/offline';
import { ProgressBar, Row, RowGroup, Section, Stack, Text } from '../../../shared/ui';
import { describeSubject, getProgress, type InspectionDraft } from '../services/inspection-draft';

export function DraftProgress({ draft }: { draft: InspectionDraft }): ReactNode {
  const { answeredCount, itemCount } = getProgress(draft);
  return (
    <Stack gap="xs">
      <Text variant="caption" color="muted">
        <Text variant="mono">{answeredCount}</Text> of {itemCount} answered
      </Text>
      <ProgressBar label="Answered" value={answeredCount / itemCount} />
    </Stack>
  );
}

/** The inspections of `portals` that are in progress on this device. */
export function DraftList({ portals }: { portals: readonly Portal[] }): ReactNode {
  const navigation = useAppNavigation();
  const drafts = useDraftRecords<InspectionDraft>().filter(({ portalId }) =>
    portals.some(({ id }) => id === portalId),
  );
  if (drafts.length === 0) return null;
  return (
    <Section title="Inspections in progress">
      <RowGroup>
        {drafts.map((draft) => (
          <Row
            key={draft.id}
            chevron
            title={draft.templateName}
            subtitle={describeSubject(draft)}
            onPress={() => navigation.navigate('Inspection', { inspectionId: draft.id })}
          >
            <DraftProgress draft={draft} />
          </Row>
        ))}
      </RowGroup>
    </Section>
  );
}

export function HomeDrafts(): ReactNode {
  return <DraftList portals={usePortals().data ?? []} />;
}
