import type { Portal } from '@toeboard/contracts';
import { can, counted, type Evaluation } from '@toeboard/shared';
import { useState, type ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useRead } from '../../../shared/api';
import { useQueuedEntries } from '../../../shared/offline';
import { useToday } from '../../../shared/session';
import { SyncStatus } from '../../../shared/sync';
import { Badge, QueryView, Row, RowGroup, Section } from '../../../shared/ui';
import { STATUS_BADGES } from '../../compliance/components/ComplianceBadge';
import { defineQualificationList, type RecordHolder } from '../services/qualification-reads';
import { addQualificationWrite } from '../services/qualification-writes';
import { findUnsubmittedRequirements, groupRecords } from '../services/record-groups';
import { RecordBadge, RecordRow } from './RecordRow';
import { RecordSheet } from './RecordSheet';

interface QualificationSectionProps {
  portal: Portal;
  holder: RecordHolder;
  evaluation: Evaluation;
  /** The record whose sheet is open. It is a route parameter, so that a notification can set it. */
  openRecordId: string | undefined;
  onOpenRecord(id: string | undefined): void;
}

/** A holder's missing requirements, unsent records and stored records. */
export function QualificationSection({
  portal,
  holder,
  evaluation,
  openRecordId,
  onOpenRecord,
}: QualificationSectionProps): ReactNode {
  const navigation = useAppNavigation();
  const [showsHistory, setShowsHistory] = useState(false);
  const query = useRead(defineQualificationList(portal.id, holder));
  const records = query.data ?? [];
  const { current, history } = groupRecords(records, useToday());
  const queuedEntries = useQueuedEntries(addQualificationWrite, query).filter(
    ({ input }) =>
      input.subcontractorId === holder.subcontractorId &&
      input.workerId === holder.workerId &&
      !records.some(({ id }) => id === input.id),
  );
  const knownRecords = [...records, ...queuedEntries.map(({ input }) => input)];
  const missingTypes = findUnsubmittedRequirements(evaluation, knownRecords);
  const openRecord = [...current, ...history].find(({ id }) => id === openRecordId);
  const canAdd = can(portal, 'qualification.add');

  function openForm(typeId?: string): void {
    navigation.navigate('QualificationForm', { ...holder, typeId });
  }

  const queuedRows = queuedEntries.map((entry) => (
    <RecordRow key={entry.id} record={entry.input}>
      <SyncStatus entry={entry} />
    </RecordRow>
  ));

  return (
    <Section
      title="Qualifications"
      action={canAdd && { label: 'Add qualification', onPress: () => openForm() }}
    >
      {!query.data && queuedRows.length > 0 && <RowGroup>{queuedRows}</RowGroup>}
      <QueryView inline query={query}>
        {() => (
          <RowGroup>
            {missingTypes.map(({ typeId, name }) => (
              <Row
                key={typeId}
                title={name}
                subtitle={canAdd ? 'Required. Tap to add it.' : 'Required'}
                trailing={<Badge {...STATUS_BADGES.missing} />}
                onPress={canAdd ? () => openForm(typeId) : undefined}
              />
            ))}
            {queuedRows}
            {(showsHistory ? [...current, ...history] : current).map((record) => (
              <RecordRow
                key={record.id}
                record={record}
                trailing={<RecordBadge status={record.status} />}
                onPress={() => onOpenRecord(record.id)}
              />
            ))}
            {history.length > 0 && (
              <Row
                color="muted"
                icon={showsHistory ? 'chevron-up' : 'chevron-down'}
                title={`${showsHistory ? 'Hide' : 'Show'} ${counted(history.length, 'earlier record')}`}
                onPress={() => setShowsHistory(!showsHistory)}
              />
            )}
            {knownRecords.length + missingTypes.length === 0 && (
              <Row
                icon="award"
                title="No qualifications yet"
                subtitle="Insurance, licences and certificates appear here."
              />
            )}
          </RowGroup>
        )}
      </QueryView>
      {openRecord && (
        <RecordSheet
          portal={portal}
          record={openRecord}
          onRenew={() => openForm(openRecord.typeId)}
          onHidden={() => onOpenRecord(undefined)}
        />
      )}
    </Section>
  );
}
