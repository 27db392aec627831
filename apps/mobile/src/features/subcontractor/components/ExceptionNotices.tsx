import { can, formatDate, formatInstant } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useWrite } from '../../../shared/api';
import { useOrganization } from '../../../shared/session';
import { Notice, useConfirm, useToast } from '../../../shared/ui';
import { useEvaluation } from '../../compliance/hooks/useEvaluation';
import { deleteSuspension, deleteWaiver } from '../services/subcontractor-writes';
import type { SubcontractorProps } from './SubcontractorLoader';

/** The suspension and the waivers in force, each with a manager's action to end it. */
export function ExceptionNotices({ subcontractor, portal }: SubcontractorProps): ReactNode {
  const { id, companyName, suspension, waivers } = subcontractor;
  const { timeZone } = useOrganization();
  const { results } = useEvaluation(subcontractor);
  const confirm = useConfirm();
  const toast = useToast();
  const suspensionDeletion = useWrite(deleteSuspension, ['subcontractor']);
  const waiverDeletion = useWrite(deleteWaiver, ['waiver']);
  const canManage = can(portal, 'subcontractor.manage');

  async function liftSuspension(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Lift the suspension?',
      message: `${companyName} is cleared again if its qualifications are in order.`,
      confirmLabel: 'Lift suspension',
      needsConnection: true,
    });
    if (isConfirmed) suspensionDeletion.mutate({ id }, { onError: toast.error });
  }

  async function endWaiver(typeId: string, typeName: string): Promise<void> {
    const isConfirmed = await confirm({
      title: 'End the waiver?',
      message: `${companyName} will need ${typeName} to be cleared.`,
      confirmLabel: 'End waiver',
      destructive: true,
      needsConnection: true,
    });
    if (isConfirmed) waiverDeletion.mutate({ id, typeId }, { onError: toast.error });
  }

  return (
    <>
      {suspension && (
        <Notice
          tone="danger"
          icon="pause-circle"
          title={`Suspended since ${formatInstant(timeZone, suspension.since, 'dd MMM yyyy')}`}
          message={suspension.reason ?? 'A manager has stopped its work on this portal.'}
          action={canManage ? { label: 'Lift', onPress: liftSuspension } : undefined}
        />
      )}
      {results.map(
        ({ typeId, name, waivedUntil }) =>
          waivedUntil && (
            <Notice
              key={typeId}
              icon="unlock"
              title={`${name} waived until ${formatDate(waivedUntil)}`}
              message={
                waivers.find((waiver) => waiver.typeId === typeId)?.reason ??
                'A manager has allowed it to work without this.'
              }
              action={
                canManage ? { label: 'End', onPress: () => endWaiver(typeId, name) } : undefined
              }
            />
          ),
      )}
    </>
  );
}
