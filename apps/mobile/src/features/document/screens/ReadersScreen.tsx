import type { Document, DocumentReader } from '@toeboard/contracts';
import { can, counted, formatInstant } from '@toeboard/shared';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../shared/feature';
import { usePortal, useRead, useWrite } from '../../../shared/api';
import { useOrganization } from '../../../shared/session';
import {
  Avatar,
  Button,
  Icon,
  IconButton,
  QueryList,
  QueryScreen,
  Row,
  Screen,
  useDialog,
  useToast,
} from '../../../shared/ui';
import { ReadProgressCard } from '../components/ReadProgressCard';
import { ReadRequestSheet } from '../components/ReadRequestSheet';
import { useDocument } from '../hooks/useDocument';
import { defineReadRequest } from '../services/document-reads';
import { remindReaders } from '../services/document-writes';

/** In display order. */
const SECTIONS = {
  waiting: { title: 'Not confirmed', icon: 'clock', color: 'warning' },
  noAccess: { title: 'Cannot open this document', icon: 'slash', color: 'muted' },
  confirmed: { title: 'Confirmed', icon: 'check-circle', color: 'success' },
} as const;

function getSection(reader: DocumentReader): (typeof SECTIONS)[keyof typeof SECTIONS] {
  if (reader.confirmedAt) return SECTIONS.confirmed;
  return reader.hasAccess ? SECTIONS.waiting : SECTIONS.noAccess;
}

function ReaderRow({ reader }: { reader: DocumentReader }): ReactNode {
  const { timeZone } = useOrganization();
  const { displayName, confirmedAt, confirmedVersion } = reader;
  const { icon, color } = getSection(reader);
  const earlierConfirmation = confirmedVersion ? `Last confirmed version ${confirmedVersion}` : '';
  return (
    <Row
      title={displayName}
      subtitle={confirmedAt ? formatInstant(timeZone, confirmedAt) : earlierConfirmation}
      leading={<Avatar round name={displayName} />}
      indicator={<Icon name={icon} size={18} color={color} />}
    />
  );
}

function Readers({ document }: { document: Document }): ReactNode {
  const portal = usePortal(document.portalId).data;
  const query = useRead(defineReadRequest(document.id));
  const reminder = useWrite(remindReaders, []);
  const openDialog = useDialog();
  const toast = useToast();

  const request = query.data;
  const readers = Object.values(SECTIONS).flatMap(
    (section) => request?.readers.filter((reader) => getSection(reader) === section) ?? [],
  );
  const waitingCount = readers.filter((reader) => getSection(reader) === SECTIONS.waiting).length;
  const canManage = portal !== undefined && can(portal, 'document.manage');

  function chooseReaders(): void {
    if (!request) return;
    void openDialog((sheet) => (
      <ReadRequestSheet {...sheet} document={document} request={request} />
    ));
  }

  function sendReminder(): void {
    reminder.mutate(document.id, {
      onSuccess: () => toast.show('Reminded. Nobody is reminded twice in a day.'),
      onError: toast.error,
    });
  }

  return (
    <Screen
      narrow={readers.length > 0}
      title="Read confirmations"
      subtitle={document.title}
      actions={
        canManage &&
        readers.length > 0 && (
          <IconButton icon="user-plus" label="Choose readers" onPress={chooseReaders} />
        )
      }
      footer={
        canManage &&
        waitingCount > 0 && (
          <Button
            icon="bell"
            label={`Remind ${counted(waitingCount, 'person', 'people')}`}
            busy={reminder.isPending}
            onPress={sendReminder}
          />
        )
      }
    >
      <QueryList
        query={query}
        items={readers}
        keyExtractor={({ userId }) => userId}
        getSectionTitle={(reader) => getSection(reader).title}
        renderItem={(reader) => <ReaderRow reader={reader} />}
        header={readers.length > 0 && <ReadProgressCard request={request} />}
        empty={{
          icon: 'user-check',
          title: 'Nobody has been asked',
          message: 'Ask people or teams to confirm that they have read each version.',
          action: canManage && {
            label: 'Choose readers',
            icon: 'user-plus',
            onPress: chooseReaders,
          },
        }}
      />
    </Screen>
  );
}

export function ReadersScreen({ route }: ScreenProps<'DocumentReaders'>): ReactNode {
  return (
    <QueryScreen query={useDocument(route.params.documentId)} title="Read confirmations">
      {(document) => <Readers document={document} />}
    </QueryScreen>
  );
}
