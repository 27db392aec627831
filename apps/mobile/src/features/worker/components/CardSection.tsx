import { can, formatCardNumber, formatInstant } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useRead, useWrite } from '../../../shared/api';
import { useQueuedEntries } from '../../../shared/offline';
import { useOrganization } from '../../../shared/session';
import { SyncStatus } from '../../../shared/sync';
import {
  Badge,
  Button,
  Card,
  IconButton,
  Section,
  Stack,
  Text,
  useActionSheet,
  useConfirm,
  useToast,
} from '../../../shared/ui';
import { usePrintCards } from '../hooks/usePrintCards';
import { defineWorkerRead } from '../services/worker-reads';
import { issueCard, setPhotoWrite, withdrawCard } from '../services/worker-writes';
import type { WorkerProps } from './WorkerLoader';
import { WorkerPhoto } from './WorkerPhoto';

function CardActions({ worker, subcontractor, portal }: WorkerProps): ReactNode {
  const { printWorkerCard, isPrinting } = usePrintCards(subcontractor);
  const showActions = useActionSheet();
  const confirm = useConfirm();
  const toast = useToast();
  const issuance = useWrite(issueCard, ['worker']);
  const withdrawal = useWrite(withdrawCard, ['worker']);
  const canManage = can(portal, 'worker.manage');

  async function confirmCardChange(
    label: string,
    write: typeof issuance,
    successMessage: string,
  ): Promise<void> {
    const isConfirmed = await confirm({
      title: `${label}?`,
      message: `The card that ${worker.name} has now will stop working at every gate, for good.`,
      confirmLabel: label,
      destructive: true,
      needsConnection: true,
    });
    if (!isConfirmed) return;
    await write.mutateAsync(worker);
    toast.show(successMessage);
  }

  function openMenu(): Promise<void> {
    return showActions({
      title: 'Gate card',
      actions: [
        {
          label: 'Replace',
          detail: 'For a lost card: withdraw it and issue a new one',
          icon: 'refresh-cw',
          onPress: () =>
            confirmCardChange('Replace card', issuance, 'The new card is ready to print'),
        },
        {
          label: 'Withdraw',
          detail: 'The worker can still be checked by name',
          icon: 'slash',
          destructive: true,
          onPress: () => confirmCardChange('Withdraw card', withdrawal, 'Card withdrawn'),
        },
      ],
    });
  }

  if (!worker.cardId) {
    return (
      canManage && (
        <Button
          compact
          icon="plus"
          label="Issue new card"
          busy={issuance.isPending}
          onPress={() => issuance.mutate(worker, { onError: toast.error })}
        />
      )
    );
  }
  return (
    <Stack row gap="sm">
      <Button
        grow
        compact
        variant="secondary"
        icon="printer"
        label="Print card"
        busy={isPrinting}
        onPress={() => printWorkerCard(worker)}
      />
      {canManage && <IconButton icon="more-horizontal" label="Card actions" onPress={openMenu} />}
    </Stack>
  );
}

export function CardSection(props: WorkerProps): ReactNode {
  const { id, photo, cardId, cardChangedAt } = props.worker;
  const { timeZone } = useOrganization();
  const queuedPhoto = useQueuedEntries(setPhotoWrite, useRead(defineWorkerRead(props.worker)))
    .filter(({ input }) => input.id === id)
    .at(-1);
  const changedOn = cardChangedAt && formatInstant(timeZone, cardChangedAt, 'dd MMM yyyy');

  return (
    <Section title="Gate card">
      <Card>
        <Stack row gap="lg">
          <WorkerPhoto size={88} photoKey={queuedPhoto?.input.photoKey ?? photo?.fileKey} />
          <Stack fill gap="xs" align="flex-start">
            {cardId ? (
              <Text variant="figure">{formatCardNumber(cardId)}</Text>
            ) : (
              <Badge outlined tone="danger" icon="slash" label="No card" />
            )}
            {changedOn && (
              <Text
                variant="detail"
                color="muted"
              >{`${cardId ? 'Issued' : 'Withdrawn'} on ${changedOn}`}</Text>
            )}
          </Stack>
        </Stack>
        <SyncStatus entry={queuedPhoto} />
        <CardActions {...props} />
      </Card>
    </Section>
  );
}
