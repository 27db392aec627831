import type { Portal } from '@toeboard/contracts';
import { can, formatDate, getRecordStatus } from '@toeboard/shared';
import { useState, type ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useRead } from '../../../shared/api';
import { useToday } from '../../../shared/session';
import { Button, Notice, QueryView, Sheet, Stack, Text, useSheetsHidden } from '../../../shared/ui';
import { RecordDetails } from '../../qualification/components/RecordDetails';
import { RecordBadge } from '../../qualification/components/RecordRow';
import { defineQualificationList } from '../../qualification/services/qualification-reads';
import { useOpenHolder } from '../hooks/useOpenHolder';
import { findCellRecord, type CellSelection } from '../services/cell-record';

interface CellSheetProps {
  portal: Portal;
  selection: CellSelection;
  isPast: boolean;
  onHidden(): void;
}

/** Shows the record behind a cell over the matrix, which keeps its scroll position. */
export function CellSheet({ portal, selection, isPast, onHidden }: CellSheetProps): ReactNode {
  const { row, column, cell } = selection;
  const navigation = useAppNavigation();
  const openHolder = useOpenHolder();
  const today = useToday();
  const waitUntilHidden = useSheetsHidden();
  const [isVisible, setIsVisible] = useState(true);
  const holder = { subcontractorId: row.subcontractorId, workerId: row.workerId ?? undefined };
  const query = useRead(defineQualificationList(portal.id, holder));
  const record = findCellRecord(query.data ?? [], selection, isPast);
  const canAdd = can(portal, 'qualification.add') && !isPast && record?.state !== 'pending';

  async function openRecord(): Promise<void> {
    setIsVisible(false);
    await waitUntilHidden();
    openHolder({ ...holder, qualificationId: record?.id });
  }

  async function openForm(): Promise<void> {
    setIsVisible(false);
    await waitUntilHidden();
    navigation.navigate('QualificationForm', { ...holder, typeId: column.typeId });
  }

  const holderLabel = row.workerId ? 'Open worker' : 'Open company';
  const footer = (
    <Stack row wrap>
      <Button
        grow
        variant="secondary"
        label={record ? 'Open record' : holderLabel}
        onPress={openRecord}
      />
      {canAdd && (
        <Button
          grow
          label={cell.status === 'missing' ? 'Add record' : 'Renew'}
          onPress={openForm}
        />
      )}
    </Stack>
  );

  return (
    <Sheet
      visible={isVisible}
      onClose={() => setIsVisible(false)}
      onHidden={onHidden}
      title={column.name}
      subtitle={row.workerName ?? row.companyName}
      footer={footer}
    >
      {cell.waivedUntil && (
        <Notice
          tone="info"
          icon="unlock"
          message={`Waived until ${formatDate(cell.waivedUntil)}.`}
        />
      )}
      <QueryView inline query={query}>
        {(records) =>
          record ? (
            <>
              <Stack row gap="sm">
                {isPast && (
                  <Text variant="detail" color="muted">
                    Today this record is
                  </Text>
                )}
                <RecordBadge status={getRecordStatus(record, records, today)} />
              </Stack>
              <RecordDetails record={record} canSeeEvidence={portal.role !== 'client'} />
            </>
          ) : (
            <Notice
              tone="danger"
              icon="slash"
              message={
                isPast ? 'No approved record covered that day.' : 'No approved record covers today.'
              }
            />
          )
        }
      </QueryView>
    </Sheet>
  );
}
