import type { CreateOrganization } from '@toeboard/contracts';
import { useState } from 'react';
import { useWrite } from '../../../shared/api';
import { useDevice } from '../../../shared/device';
import { useSession } from '../../../shared/session';
import { useZodForm, type Form } from '../../../shared/ui';
import { createOrganization } from '../services/organization-api';
import { organizationFormSchema } from '../services/organization-form';
import { getDeviceTimeZone } from '../services/time-zones';

interface NewOrganizationForm {
  form: Form<CreateOrganization>;
  /** Creates the organization and makes it the current one. */
  saveOrganization(values: CreateOrganization): Promise<void>;
}

export function useNewOrganizationForm(): NewOrganizationForm {
  const device = useDevice();
  const { switchOrganization } = useSession();
  const creation = useWrite(createOrganization, ['organization']);
  // The form stays open if refreshing `/me` fails; a fixed id prevents a duplicate on resubmit.
  const [id] = useState(() => device.newId());
  const form = useZodForm(organizationFormSchema, {
    id,
    name: '',
    timeZone: getDeviceTimeZone(),
  });

  return {
    form,
    async saveOrganization(values) {
      const organization = await creation.mutateAsync(values);
      switchOrganization(organization.id);
    },
  };
}
