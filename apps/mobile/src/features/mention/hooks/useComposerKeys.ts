import type { PortalMember } from '@toeboard/contracts';
import { useState } from 'react';
import { Platform, type TextInputKeyPressEvent, type TextInputProps } from 'react-native';

interface ComposerKeyOptions {
  suggestions: readonly PortalMember[];
  onSelect(member: PortalMember): void;
  onSend(): void;
}

interface ComposerKeys {
  /** The suggestion that Enter selects. */
  activeUserId?: string;
  onKeyPress?: TextInputProps['onKeyPress'];
}

/** Keyboard shortcuts in a browser. A phone's input cannot cancel a key press. */
export function useComposerKeys({
  suggestions,
  onSelect,
  onSend,
}: ComposerKeyOptions): ComposerKeys {
  const [chosenUserId, setChosenUserId] = useState<string>();
  if (Platform.OS !== 'web') return {};
  const active = suggestions.find(({ userId }) => userId === chosenUserId) ?? suggestions[0];

  function moveSelection(member: PortalMember, offset: number): void {
    const index = (suggestions.indexOf(member) + offset) % suggestions.length;
    setChosenUserId(suggestions.at(index)?.userId);
  }

  function findShortcut(event: Partial<KeyboardEvent>): (() => void) | undefined {
    if (event.isComposing || event.shiftKey) return undefined;
    if (event.key === 'Enter' && (event.ctrlKey || event.metaKey)) return onSend;
    if (!active) return undefined;
    if (event.key === 'Enter') return () => onSelect(active);
    if (event.key === 'ArrowDown') return () => moveSelection(active, 1);
    if (event.key === 'ArrowUp') return () => moveSelection(active, -1);
    return undefined;
  }

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    const runShortcut = findShortcut(event.nativeEvent);
    if (!runShortcut) return;
    event.preventDefault();
    runShortcut();
  }

  return { activeUserId: active?.userId, onKeyPress: handleKeyPress };
}
