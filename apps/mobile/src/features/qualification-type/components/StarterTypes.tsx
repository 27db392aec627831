import type { QualificationType } from '@toeboard/contracts';
import { nameKey } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { Icon, Row, RowGroup, Section } from '../../../shared/ui';
import type { TypeInput } from '../services/qualification-type-writes';
import { STARTER_TYPES } from '../services/starter-types';
import { HOLDER_LABELS } from '../services/type-summary';

function StarterRow({ starter }: { starter: TypeInput }): ReactNode {
  const navigation = useAppNavigation();
  const { name, required, heldBy = 'company' } = starter;
  return (
    <Row
      aria-label={`Add ${name}`}
      title={name}
      subtitle={`${HOLDER_LABELS[heldBy]} · ${required ? 'required' : 'optional'}`}
      indicator={<Icon name="plus-circle" color="accent" />}
      onPress={() => navigation.navigate('QualificationTypeForm', { starterName: name })}
    />
  );
}

/** The starters that are not among `types` yet. */
export function StarterTypes({ types }: { types: readonly QualificationType[] }): ReactNode {
  const existingNames = new Set(types.map(({ name }) => nameKey(name)));
  const starters = STARTER_TYPES.filter(({ name }) => !existingNames.has(nameKey(name)));
  if (starters.length === 0) return null;
  return (
    <Section title="Common types">
      <RowGroup>
        {starters.map((starter) => (
          <StarterRow key={starter.name} starter={starter} />
        ))}
      </RowGroup>
    </Section>
  );
}
