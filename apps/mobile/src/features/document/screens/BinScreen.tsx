import { BIN_RETENTION_DAYS } from '@toeboard/contracts';
import { can, counted, dateIn, daysBetween } from '@toeboard/shared';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../shared/feature';
import { usePagedList, usePortal, useWrite } from '../../../shared/api';
import { useOrganization, useToday } from '../../../shared/session';
import { Button, QueryList, Row, Screen, useToast } from '../../../shared/ui';
import { DocumentThumbnail } from '../components/DocumentThumbnail';
import { defineBinPages, type DocumentWithFile } from '../services/document-reads';
import { restoreDocument } from '../services/document-writes';

interface BinRowProps {
  document: DocumentWithFile;
  canRestore: boolean;
}

function BinRow({ document, canRestore }: BinRowProps): ReactNode {
  const { id, title, deletedAt, updatedAt, latestVersion } = document;
  const toast = useToast();
  const restoration = useWrite(restoreDocument, ['document']);
  const deletedOn = dateIn(useOrganization().timeZone, deletedAt ?? updatedAt);
  const daysLeft = BIN_RETENTION_DAYS - daysBetween(deletedOn, useToday());

  function handleRestore(): void {
    restoration.mutateAsync(id).then(() => toast.show(`Restored "${title}"`), toast.error);
  }

  return (
    <Row
      title={title}
      subtitle={
        daysLeft > 0 ? `${counted(daysLeft, 'day')} left to restore` : 'Last day to restore'
      }
      leading={<DocumentThumbnail version={latestVersion} />}
      trailing={
        canRestore && (
          <Button
            variant="link"
            label="Restore"
            aria-label={`Restore ${title}`}
            busy={restoration.isPending && restoration.variables === id}
            onPress={handleRestore}
          />
        )
      }
    />
  );
}

export function BinScreen({ route }: ScreenProps<'DocumentBin'>): ReactNode {
  const { portalId } = route.params;
  const portal = usePortal(portalId).data;
  const bin = usePagedList(defineBinPages(portalId));
  const canRestore = portal !== undefined && can(portal, 'document.manage');

  return (
    <Screen title="Document bin" subtitle={portal?.name}>
      <QueryList
        query={bin}
        items={bin.items}
        keyExtractor={({ id }) => id}
        renderItem={(document) => <BinRow document={document} canRestore={canRestore} />}
        empty={{
          icon: 'trash-2',
          title: 'The bin is empty',
          message: `Deleted documents wait here for ${BIN_RETENTION_DAYS} days before they are removed for good.`,
        }}
      />
    </Screen>
  );
}
