import type { ImportSummary } from '@toeboard/contracts';
import { counted } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { Button, Row, RowGroup, Sheet, SwitchRow, Text, useSheet } from '../../../shared/ui';

interface NewTypesRowProps {
  types: ImportSummary['newTypes'];
  optionalNames: readonly string[];
  onChange(optionalNames: string[]): void;
}

/** Summarizes the types that an import creates, and opens a sheet to choose which are required. */
export function NewTypesRow({ types, optionalNames, onChange }: NewTypesRowProps): ReactNode {
  const sheet = useSheet();
  const requiredNames = types
    .map(({ name }) => name)
    .filter((name) => !optionalNames.includes(name));
  const setRequired = (name: string, isRequired: boolean): void =>
    onChange(
      isRequired ? optionalNames.filter((other) => other !== name) : [...optionalNames, name],
    );

  return (
    <>
      <RowGroup>
        <Row
          chevron
          icon="award"
          title={counted(types.length, 'new qualification type')}
          subtitle={
            requiredNames.length > 0
              ? `Required on this portal: ${requiredNames.join(', ')}`
              : 'None is required'
          }
          onPress={sheet.open}
        />
      </RowGroup>
      <Sheet
        {...sheet.control}
        title="Required on this portal"
        footer={<Button label="Done" onPress={sheet.close} />}
      >
        <Text variant="detail" color="muted">
          A company that lacks a required type is not cleared to work. An admin can change this
          later.
        </Text>
        <RowGroup>
          {types.map(({ name, companyCount }) => (
            <SwitchRow
              key={name}
              label={name}
              hint={`In this file for ${counted(companyCount, 'company', 'companies')}`}
              value={requiredNames.includes(name)}
              onChange={(isRequired) => setRequired(name, isRequired)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
