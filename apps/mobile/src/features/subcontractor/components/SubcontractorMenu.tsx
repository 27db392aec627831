import { reasonInputSchema } from '@toeboard/contracts';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useWrite } from '../../../shared/api';
import {
  IconButton,
  useActionSheet,
  useConfirm,
  useDialog,
  usePrompt,
  useToast,
} from '../../../shared/ui';
import { InviteSheet } from '../../portal/components/InviteSheet';
import { createSuspension, removeSubcontractor } from '../services/subcontractor-writes';
import type { SubcontractorProps } from './SubcontractorLoader';
import { WaiverSheet } from './WaiverSheet';

/** A manager's less frequent actions: invite, waive, suspend and remove. */
export function SubcontractorMenu({ subcontractor, portal }: SubcontractorProps): ReactNode {
  const { id, companyName, requirements, suspension } = subcontractor;
  const navigation = useAppNavigation();
  const showActions = useActionSheet();
  const openDialog = useDialog();
  const confirm = useConfirm();
  const prompt = usePrompt();
  const toast = useToast();
  const suspensionWrite = useWrite(createSuspension, ['subcontractor']);
  const removal = useWrite(removeSubcontractor, ['subcontractor']);

  async function suspendCompany(): Promise<void> {
    await prompt({
      title: `Suspend ${companyName}?`,
      message: `It will not be cleared on ${portal.name} until you lift the suspension. Its contacts see the reason.`,
      label: 'Reason',
      schema: reasonInputSchema.shape.reason,
      multiline: true,
      confirmLabel: 'Suspend company',
      destructive: true,
      onSubmit: (reason) => suspensionWrite.mutateAsync({ id, reason }),
    });
  }

  async function removeCompany(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Remove ${companyName}?`,
      message: `It leaves ${portal.name}, along with its custom values and waivers here. Its qualifications are kept.`,
      confirmLabel: 'Remove company',
      destructive: true,
      needsConnection: true,
    });
    if (!isConfirmed) return;
    await removal.mutateAsync({ id });
    navigation.goBack();
    toast.show(`${companyName} removed`);
  }

  function openMenu(): Promise<void> {
    return showActions({
      title: companyName,
      actions: [
        {
          label: 'Invite a contact',
          detail: 'They see only their own company',
          icon: 'user-plus',
          onPress: () =>
            openDialog((sheet) => (
              <InviteSheet {...sheet} portal={portal} subcontractor={subcontractor} />
            )),
        },
        requirements.length > 0 && {
          label: 'Waive a requirement',
          detail: 'Let it work without one until a date',
          icon: 'unlock',
          onPress: () =>
            openDialog((sheet) => <WaiverSheet {...sheet} subcontractor={subcontractor} />),
        },
        !suspension && {
          label: 'Suspend',
          detail: 'Stop its work on this portal',
          icon: 'pause-circle',
          onPress: suspendCompany,
        },
        {
          label: 'Remove from portal',
          detail: 'For a company added by mistake',
          icon: 'trash-2',
          destructive: true,
          onPress: removeCompany,
        },
      ],
    });
  }

  return <IconButton icon="more-horizontal" label="Company actions" onPress={openMenu} />;
}
