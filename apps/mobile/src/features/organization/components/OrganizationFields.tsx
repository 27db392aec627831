import type { CreateOrganization } from '@toeboard/contracts';
import { useState, type ReactNode } from 'react';
import { PickerField, TextField, type Form } from '../../../shared/ui';
import { listTimeZoneOptions } from '../services/time-zones';

export function OrganizationFields({ form }: { form: Form<CreateOrganization> }): ReactNode {
  const [timeZoneOptions] = useState(() => listTimeZoneOptions(form.getValues('timeZone')));
  return (
    <>
      <TextField
        control={form.control}
        name="name"
        label="Organization name"
        autoCapitalize="words"
        autoComplete="organization"
      />
      <PickerField
        control={form.control}
        name="timeZone"
        label="Time zone"
        hint="Expiry and due dates follow this zone."
        options={timeZoneOptions}
      />
    </>
  );
}
