import type { Portal } from '@toeboard/contracts';
import {
  describeScore,
  formatInstant,
  formatScore,
  getCheckResult,
  getScoreTone,
} from '@toeboard/shared';
import { useState, type ReactNode } from 'react';
import { useOrganization } from '../../../../shared/session';
import { SyncStatus } from '../../../../shared/sync';
import {
  Card,
  Chip,
  ChipRow,
  Icon,
  QueryList,
  Screen,
  ShareBar,
  Stack,
  Text,
} from '../../../../shared/ui';
import { useCorrectiveActions } from '../../../task/hooks/useTasks';
import type { LocalInspectionDetail } from '../../hooks/useInspections';
import { buildChecklistRows } from '../../services/checklist-rows';
import { describeSubject } from '../../services/inspection-draft';
import { AnswerRow } from './AnswerRow';
import { ReportButtons } from './ReportButtons';
import { RestoreDraftButton } from './RestoreDraftButton';

interface InspectionResultProps {
  inspection: LocalInspectionDetail;
  portal: Portal | undefined;
}

interface ScoreCardProps extends InspectionResultProps {
  unsentEntry: LocalInspectionDetail['entry'];
}

function ScoreCard({ inspection, portal, unsentEntry }: ScoreCardProps): ReactNode {
  const { timeZone } = useOrganization();
  const { score, passedCount, failedCount, inspectorName, finishedAt } = inspection;
  return (
    <Card>
      <Stack row wrap align="baseline">
        <Text variant={score === null ? 'title' : 'hero'} color={getScoreTone(inspection)}>
          {formatScore(inspection)}
        </Text>
        <Text variant="subheading">{describeScore(inspection)}</Text>
      </Stack>
      {score !== null && (
        <ShareBar
          parts={[
            { value: passedCount, tone: 'success' },
            { value: failedCount, tone: 'danger' },
          ]}
        />
      )}
      <Stack row gap="sm">
        <Icon name="lock" size={14} color="muted" />
        <Stack fill>
          <Text variant="detail" color="muted">
            {inspectorName} · {formatInstant(timeZone, finishedAt)}
          </Text>
        </Stack>
      </Stack>
      {unsentEntry ? (
        <>
          <SyncStatus entry={unsentEntry} />
          <RestoreDraftButton entry={unsentEntry} />
        </>
      ) : (
        portal && <ReportButtons inspection={inspection} portal={portal} />
      )}
    </Card>
  );
}

export function InspectionResult({ inspection, portal }: InspectionResultProps): ReactNode {
  const { id, portalId, sections, answers, failedCount, entry } = inspection;
  const unsentEntry = entry?.state === 'sent' ? undefined : entry;
  const actions = useCorrectiveActions({ portalId, inspectionId: id });
  const [isFailedOnly, setIsFailedOnly] = useState(failedCount > 0);
  const rows = buildChecklistRows(
    sections,
    (item) => !isFailedOnly || getCheckResult(item, answers[item.key]?.value) === 'fail',
  );

  return (
    <Screen narrow title={inspection.templateName} subtitle={describeSubject(inspection)}>
      <QueryList
        query={actions}
        items={rows}
        keyExtractor={({ item }) => item.key}
        getSectionTitle={({ sectionTitle }) => sectionTitle}
        empty={{ icon: 'clipboard', title: 'No answers' }}
        header={
          <>
            <ScoreCard inspection={inspection} portal={portal} unsentEntry={unsentEntry} />
            {failedCount > 0 && (
              <ChipRow>
                <Chip
                  label="Failed"
                  count={failedCount}
                  selected={isFailedOnly}
                  onPress={() => setIsFailedOnly(true)}
                />
                <Chip
                  label="All answers"
                  selected={!isFailedOnly}
                  onPress={() => setIsFailedOnly(false)}
                />
              </ChipRow>
            )}
          </>
        }
        renderItem={({ item }) => (
          <AnswerRow
            inspection={inspection}
            portal={portal}
            item={item}
            actions={actions.items.filter((task) => task.correctiveAction?.itemKey === item.key)}
            areActionsUnknown={!unsentEntry && actions.data === undefined}
          />
        )}
      />
    </Screen>
  );
}
