import type { CustomField, CustomFieldInput } from '@toeboard/contracts';
import { randomBytes } from 'node:crypto';
import { InvalidFieldError } from '../common/errors';

/**
 * Gives each input its key: the one it was sent with, else that of an unclaimed existing field with the
 * same label and kind, else a random one, so that a new field never inherits a removed field's values.
 */
export function assignFieldKeys(
  inputs: readonly CustomFieldInput[],
  existingFields: readonly CustomField[],
): CustomField[] {
  const unclaimedFields = existingFields.filter(
    ({ key }) => !inputs.some((input) => input.key === key),
  );

  return inputs.map((input, index) => {
    if (existingFields.some(({ key, kind }) => key === input.key && kind !== input.kind)) {
      const message = 'A saved field keeps its kind. Remove it and add a new one.';
      throw new InvalidFieldError(`customFields.${index}.kind`, message);
    }
    const match = unclaimedFields.find(
      ({ label, kind }) => label === input.label && kind === input.kind,
    );
    return { ...input, key: input.key ?? match?.key ?? `field_${randomBytes(6).toString('hex')}` };
  });
}
