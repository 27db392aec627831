import type { ReactNode } from 'react';
import { Slot } from '../../../shared/feature';
import { useSession } from '../../../shared/session';
import { BrandPage, Stack, SubmitButton, SubmitContext, useSubmit } from '../../../shared/ui';
import { DeleteAccountButton } from '../../account/components/DeleteAccountButton';
import { AccountFooter } from '../../auth/components/AccountFooter';
import { OrganizationFields } from '../components/OrganizationFields';
import { WaitingInviteNotice } from '../components/WaitingInviteNotice';
import { useNewOrganizationForm } from '../hooks/useNewOrganizationForm';

/** The onboarding step for a signed-in user who belongs to no organization. */
export function FirstOrganizationScreen(): ReactNode {
  const { me } = useSession();
  const { form, saveOrganization } = useNewOrganizationForm();
  const submission = useSubmit(form, saveOrganization);
  const footer = (
    <Stack gap="none">
      <AccountFooter />
      <DeleteAccountButton />
    </Stack>
  );

  if (!me) return null;
  if (!me.canCreateOrganization) {
    return (
      <BrandPage
        title="You need an invite"
        message={`Ask your safety lead to invite ${me.email}. The invite will appear here.`}
        banner={<Slot name="banner" props={{}} />}
        footer={footer}
      >
        <WaitingInviteNotice />
      </BrandPage>
    );
  }

  return (
    <BrandPage
      title="Create organization"
      message={`You will be its admin. Joining a team instead? Ask them to invite ${me.email}.`}
      banner={<Slot name="banner" props={{}} />}
      footer={footer}
    >
      <WaitingInviteNotice />
      <SubmitContext value={submission.submit}>
        <OrganizationFields form={form} />
      </SubmitContext>
      <SubmitButton submission={submission} label="Create organization" />
    </BrandPage>
  );
}
