import type { Portal } from '@toeboard/contracts';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { RadioField, type Form, type Option } from '../../../shared/ui';
import { SubcontractorPickerField } from '../../subcontractor/components/SubcontractorPickerField';
import type { DocumentFormOutput, DocumentFormValues } from '../services/document-form';

interface SharingFieldsProps {
  form: Form<DocumentFormValues, DocumentFormOutput>;
  portal: Portal;
  initialCompany?: Option;
}

function buildAudienceOptions(hasCompany: boolean): Option[] {
  return [
    { value: 'internal', icon: 'lock', label: 'Staff only' },
    { value: 'company', icon: 'briefcase', label: 'Staff and the subcontractor' },
    {
      value: 'portal',
      icon: 'users',
      label: hasCompany ? 'Staff, clients and the subcontractor' : 'Staff and clients',
    },
    {
      value: 'everyone',
      icon: 'globe',
      label: 'Everyone in the portal',
      detail: 'All subcontractors too',
    },
  ];
}

/** The linked subcontractor and the audience, which together decide who sees a document. */
export function SharingFields({ form, portal, initialCompany }: SharingFieldsProps): ReactNode {
  const { control } = form;
  const hasCompany = Boolean(useWatch({ control, name: 'subcontractorId' }));
  const hasSubcontractors = portal.modules.includes('subcontractors');
  const options = buildAudienceOptions(hasCompany).filter(
    ({ value }) => hasSubcontractors || value !== 'company',
  );

  return (
    <>
      {hasSubcontractors && (
        <SubcontractorPickerField
          control={control}
          name="subcontractorId"
          label="Subcontractor"
          portalId={portal.id}
          initialOptions={initialCompany && [initialCompany]}
        />
      )}
      <RadioField control={control} name="audience" label="Who can see it" options={options} />
    </>
  );
}
