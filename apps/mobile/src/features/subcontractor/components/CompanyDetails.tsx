import type { CustomField, CustomValue } from '@toeboard/contracts';
import { formatDate } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { FactRow, RowGroup, Section } from '../../../shared/ui';
import type { SubcontractorProps } from './SubcontractorLoader';

const BLANK_VALUE = 'Not set';

function formatCustomValue({ kind }: CustomField, value: CustomValue | undefined): string {
  if (value === null || value === undefined) return BLANK_VALUE;
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  return kind === 'date' ? formatDate(String(value)) : String(value);
}

export function CompanyDetails({ subcontractor, portal }: SubcontractorProps): ReactNode {
  const { trade, contactEmail, phone, customValues } = subcontractor;
  return (
    <Section title="Details">
      <RowGroup>
        <FactRow label="Trade" value={trade ?? BLANK_VALUE} />
        <FactRow label="Contact e-mail" value={contactEmail ?? BLANK_VALUE} />
        <FactRow label="Phone" value={phone ?? BLANK_VALUE} />
        {portal.customFields.map((field) => (
          <FactRow
            key={field.key}
            label={field.label}
            value={formatCustomValue(field, customValues[field.key])}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
