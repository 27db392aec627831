import type { ReactNode } from 'react';
import { useRead } from '../../../shared/api';
import type { ScreenProps } from '../../../shared/feature';
import { AddButton, Avatar, QueryList, Row, Screen } from '../../../shared/ui';
import { StarterTypes } from '../components/StarterTypes';
import { qualificationTypeList } from '../services/qualification-type-reads';
import { formatTypeSummary } from '../services/type-summary';

export function QualificationTypesScreen({
  navigation,
}: ScreenProps<'QualificationTypes'>): ReactNode {
  const query = useRead(qualificationTypeList);
  const requiredFirst = [...(query.data ?? [])].sort(
    (a, b) => Number(b.required) - Number(a.required),
  );
  return (
    <Screen title="Qualification types" subtitle="What companies and workers need">
      <QueryList
        query={query}
        items={requiredFirst}
        keyExtractor={({ id }) => id}
        getSectionTitle={({ required }) => (required ? 'Required' : 'Optional')}
        empty={{
          icon: 'award',
          title: 'No qualification types yet',
          message: 'Start from a common one, or add your own.',
        }}
        footer={query.data && <StarterTypes types={query.data} />}
        renderItem={(type) => (
          <Row
            chevron
            title={type.name}
            subtitle={formatTypeSummary(type)}
            leading={<Avatar icon={type.heldBy === 'worker' ? 'user' : 'briefcase'} />}
            onPress={() => navigation.navigate('QualificationTypeForm', { typeId: type.id })}
          />
        )}
      />
      <AddButton label="Add type" onPress={() => navigation.navigate('QualificationTypeForm')} />
    </Screen>
  );
}
