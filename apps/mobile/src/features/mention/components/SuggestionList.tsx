import type { PortalMember } from '@toeboard/contracts';
import { ROLE_LABELS } from '@toeboard/shared';
import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useTheme } from '../../../shared/theme';
import { Avatar, Row, RowGroup } from '../../../shared/ui';

/** Leaves room for the header and the input above the keyboard of a small phone. */
const MAX_HEIGHT_RATIO = 0.23;

interface SuggestionListProps {
  suggestions: readonly PortalMember[];
  /** Highlighted, and kept in view. */
  activeUserId: string | undefined;
  onSelect(member: PortalMember): void;
}

export function SuggestionList({
  suggestions,
  activeUserId,
  onSelect,
}: SuggestionListProps): ReactNode {
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  const { colors } = useTheme();
  const scrollView = useRef<ScrollView>(null);
  const contentHeight = useRef(0);
  const activeIndex = suggestions.findIndex(({ userId }) => userId === activeUserId);

  useEffect(() => {
    if (activeIndex < 0) return;
    const rowHeight = contentHeight.current / suggestions.length;
    scrollView.current?.scrollTo({ y: (activeIndex - 1) * rowHeight, animated: false });
  }, [activeIndex, suggestions.length]);

  if (suggestions.length === 0) return null;
  return (
    <RowGroup>
      <ScrollView
        ref={scrollView}
        onContentSizeChange={(_width, height) => {
          contentHeight.current = height;
        }}
        nestedScrollEnabled
        keyboardShouldPersistTaps="always"
        style={{ maxHeight }}
      >
        {suggestions.map((member) => (
          <View
            key={member.userId}
            style={member.userId === activeUserId && { backgroundColor: colors.accentTint }}
          >
            <Row
              aria-label={`Mention ${member.displayName}`}
              title={member.displayName}
              leading={<Avatar round name={member.displayName} size={28} />}
              trailing={member.companyName ?? ROLE_LABELS[member.role]}
              onPress={() => onSelect(member)}
            />
          </View>
        ))}
      </ScrollView>
    </RowGroup>
  );
}
