import { LIMITS, type MentionedUser } from '@toeboard/contracts';
import { counted, filterMentionedUsers } from '@toeboard/shared';
import { useRef, useState, type ReactNode } from 'react';
import { Platform, View, type TextInput } from 'react-native';
import { makeStyles } from '../../../shared/theme';
import { Icon, IconButton, Labelled, Stack, Text, TextBox, useToast } from '../../../shared/ui';
import { useComposerKeys } from '../hooks/useComposerKeys';
import { useMentionInput } from '../hooks/useMentionInput';
import { useSuggestions } from '../hooks/useSuggestions';
import { EMPTY_MENTION_DRAFT, type MentionDraft } from '../services/mention-draft';
import type { MentionSource } from '../services/mention-reads';
import { SuggestionList } from './SuggestionList';

interface MentionComposerProps {
  label: string;
  sendLabel: string;
  source: MentionSource;
  draft: MentionDraft;
  onChange(draft: MentionDraft): void;
  /** Receives the trimmed draft. The draft is cleared unless this throws or rejects. */
  onSend(draft: MentionDraft): unknown;
  /** Says who will see the text. */
  hint?: string;
  /** Replaces the @ button. */
  leading?: ReactNode;
  /** Allows sending an empty body. */
  hasAttachment?: boolean;
  autoFocus?: boolean;
}

/** A text input with @ suggestions and a send button. */
export function MentionComposer(props: MentionComposerProps): ReactNode {
  const {
    label,
    sendLabel,
    source,
    draft,
    onChange,
    onSend,
    hint,
    leading,
    hasAttachment,
    autoFocus,
  } = props;
  const styles = useStyles();
  const toast = useToast();
  const inputRef = useRef<TextInput>(null);
  const [isSending, setIsSending] = useState(false);
  const input = useMentionInput(draft, onChange);
  const suggestions = useSuggestions(source, input.queryText);

  const body = draft.body.trim();
  // `maxLength` would silently truncate pasted text.
  const excessLength = body.length - LIMITS.messageLength;
  const error = excessLength > 0 ? `Too long by ${counted(excessLength, 'character')}` : undefined;
  const canSend = (body !== '' || hasAttachment) && !error && !isSending;

  async function sendDraft(): Promise<void> {
    if (!canSend) return;
    // A browser moves focus to the send button, which is about to be disabled.
    if (Platform.OS === 'web') inputRef.current?.focus();
    setIsSending(true);
    try {
      await onSend({ body, mentionedUsers: filterMentionedUsers(body, draft.mentionedUsers) });
      onChange(EMPTY_MENTION_DRAFT);
    } catch (sendError) {
      toast.error(sendError);
    } finally {
      setIsSending(false);
    }
  }

  function startMention(): void {
    input.startMention();
    inputRef.current?.focus();
  }

  function completeMention(user: MentionedUser): void {
    input.completeMention(user);
    inputRef.current?.focus();
  }

  const { activeUserId, onKeyPress } = useComposerKeys({
    suggestions,
    onSelect: completeMention,
    onSend: sendDraft,
  });

  return (
    <Stack gap="sm">
      <SuggestionList
        suggestions={suggestions}
        activeUserId={activeUserId}
        onSelect={completeMention}
      />
      {hint ? (
        <Stack row gap="sm">
          <Icon name="eye" size={14} color="muted" />
          <Text variant="caption" color="muted" style={styles.fill}>
            {hint}
          </Text>
        </Stack>
      ) : null}
      <Labelled error={error}>
        <View style={styles.row}>
          <View style={styles.button}>
            {leading ?? <IconButton icon="at-sign" label="Add a mention" onPress={startMention} />}
          </View>
          <View style={styles.fill}>
            <TextBox
              {...input.inputProps}
              multiline
              ref={inputRef}
              label={label}
              placeholder={label}
              autoFocus={autoFocus}
              invalid={Boolean(error)}
              style={styles.input}
              onKeyPress={onKeyPress}
            />
          </View>
          <View style={styles.button}>
            <IconButton
              variant="primary"
              icon="arrow-up"
              label={sendLabel}
              disabled={!canSend}
              onPress={sendDraft}
            />
          </View>
        </View>
      </Labelled>
    </Stack>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  button: { height: size.input, justifyContent: 'center' },
  input: { minHeight: size.input - 2, maxHeight: size.input * 3 },
}));
