import type { ReactNode } from 'react';
import { Slot } from '../../../shared/feature';
import { useSession } from '../../../shared/session';
import { BrandPage, SubmitButton, SubmitContext, useSubmit } from '../../../shared/ui';
import { AccountFooter } from '../../auth/components/AccountFooter';
import { CheckInvitesButton } from '../components/CheckInvitesButton';
import { OrganizationFields } from '../components/OrganizationFields';
import { useNewOrganizationForm } from '../hooks/useNewOrganizationForm';

/** The onboarding step for a signed-in user who belongs to no organization. */
export function FirstOrganizationScreen(): ReactNode {
  const { me } = useSession();
  const { form, saveOrganization } = useNewOrganizationForm();
  const submission = useSubmit(form, saveOrganization);

  if (!me?.canCreateOrganization) {
    return (
      <BrandPage
        title="You need an invite"
        message="Ask your safety lead to invite this e-mail address to a portal."
        banner={<Slot name="banner" props={{}} />}
        footer={<AccountFooter />}
      >
        <CheckInvitesButton />
      </BrandPage>
    );
  }

  return (
    <BrandPage
      title="Create organization"
      message="You will be its admin. Joining a team instead? Ask them to invite this e-mail address."
      banner={<Slot name="banner" props={{}} />}
      footer={<AccountFooter />}
    >
      <SubmitContext value={submission.submit}>
        <OrganizationFields form={form} />
      </SubmitContext>
      <SubmitButton submission={submission} label="Create organization" />
      <CheckInvitesButton />
    </BrandPage>
  );
}
