import type { MentionedUser } from '@toeboard/contracts';
import { filterMentionedUsers, findMentionQuery, insertMention } from '@toeboard/shared';
import { useState } from 'react';
import type { TextInputProps } from 'react-native';
import { EMPTY_MENTION_DRAFT, type MentionDraft } from '../services/mention-draft';

interface MentionInput {
  /** The text between `@` and the caret, or undefined when no mention is being typed. */
  queryText: string | undefined;
  inputProps: Pick<TextInputProps, 'value' | 'selection' | 'onChangeText' | 'onSelectionChange'>;
  startMention(): void;
  completeMention(user: MentionedUser): void;
}

/** Tracks the caret in a text input, and edits the mention at it. */
export function useMentionInput(
  draft: MentionDraft,
  onChange: (draft: MentionDraft) => void,
): MentionInput {
  const { body, mentionedUsers } = draft;
  const [reportedCaretIndex, setReportedCaretIndex] = useState(Infinity);
  // Set only until the input reports it: a permanently controlled selection breaks Android's IME.
  const [selection, setSelection] = useState<TextInputProps['selection']>();
  const caretIndex = Math.min(reportedCaretIndex, body.length);
  const query = findMentionQuery(body, caretIndex, mentionedUsers);

  function applyEdit(nextDraft: MentionDraft, nextCaretIndex: number): void {
    onChange(nextDraft);
    setReportedCaretIndex(nextCaretIndex);
    setSelection({ start: nextCaretIndex, end: nextCaretIndex });
  }

  return {
    queryText: query?.text,
    inputProps: {
      value: body,
      selection,
      onChangeText(text) {
        setSelection(undefined);
        onChange(text ? { body: text, mentionedUsers } : EMPTY_MENTION_DRAFT);
      },
      onSelectionChange({ nativeEvent }) {
        setSelection(undefined);
        setReportedCaretIndex(nativeEvent.selection.end);
      },
    },

    startMention() {
      const textBefore = body.slice(0, caretIndex);
      const prefix = /\S$/.test(textBefore) ? `${textBefore} @` : `${textBefore}@`;
      applyEdit({ body: prefix + body.slice(caretIndex), mentionedUsers }, prefix.length);
    },

    completeMention({ userId, displayName }) {
      if (!query) return;
      const result = insertMention(body, query, displayName);
      // Dropping deleted mentions first keeps a namesake who was chosen by mistake from returning.
      const others = filterMentionedUsers(body, mentionedUsers).filter(
        (user) => user.userId !== userId,
      );
      applyEdit(
        { body: result.body, mentionedUsers: [...others, { userId, displayName }] },
        result.caretIndex,
      );
    },
  };
}
