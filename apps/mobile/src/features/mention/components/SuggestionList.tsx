import type { PortalMember } from '@toeboard/contracts';
import { ROLE_LABELS } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Avatar, Row, RowGroup } from '../../../shared/ui';

/** Leaves room for the header and the input above the keyboard of a small phone. */
const MAX_HEIGHT_RATIO = 0.23;

interface SuggestionListProps {
  suggestions: readonly PortalMember[];
  onSelect(member: PortalMember): void;
}

export function SuggestionList({ suggestions, onSelect }: SuggestionListProps): ReactNode {
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  if (suggestions.length === 0) return null;
  return (
    <RowGroup>
      <ScrollView nestedScrollEnabled keyboardShouldPersistTaps="always" style={{ maxHeight }}>
        {suggestions.map((member) => (
          <Row
            key={member.userId}
            aria-label={`Mention ${member.displayName}`}
            title={member.displayName}
            leading={<Avatar round name={member.displayName} size={28} />}
            trailing={member.companyName ?? ROLE_LABELS[member.role]}
            onPress={() => onSelect(member)}
          />
        ))}
      </ScrollView>
    </RowGroup>
  );
}
