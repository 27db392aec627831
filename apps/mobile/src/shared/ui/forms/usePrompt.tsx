import { requiredText } from '@toeboard/contracts';
import { useCallback, type ReactNode } from 'react';
import { z } from 'zod';
import { Text } from '../basics/Text';
import type { SheetControl } from '../overlays/Sheet';
import { useDialog } from '../overlays/useDialog';
import { useZodForm } from './form';
import { FormSheet } from './FormSheet';
import type { TextBoxProps } from './TextBox';
import { TextField } from './TextField';

interface Prompt extends Pick<TextBoxProps, 'label' | 'placeholder' | 'multiline' | 'kind'> {
  title: string;
  message?: string;
  confirmLabel: string;
  destructive?: boolean;
  initialValue?: string;
  /** The contract's rule for this text. Left out, it is a reason that must be given. */
  schema?: z.ZodType<string, string>;
  /** Runs while the sheet is still open, so that a failure keeps what was typed. */
  onSubmit?(text: string): unknown;
  /** Omits the offline warning. Defaults to true only without `onSubmit`. */
  worksOffline?: boolean;
}

function PromptSheet({
  sheet,
  answer,
  title,
  message,
  confirmLabel,
  destructive,
  initialValue = '',
  schema = requiredText(500, 'Give a reason'),
  onSubmit,
  worksOffline = !onSubmit,
  ...input
}: Prompt & { sheet: SheetControl; answer(text: string): void }): ReactNode {
  const form = useZodForm(z.object({ text: schema }), { text: initialValue });
  return (
    <FormSheet
      {...sheet}
      title={title}
      form={form}
      worksOffline={worksOffline}
      submitLabel={confirmLabel}
      destructive={destructive}
      onSubmit={async ({ text }) => {
        await onSubmit?.(text);
        answer(text);
      }}
    >
      {message ? <Text color="muted">{message}</Text> : null}
      <TextField autoFocus control={form.control} name="text" {...input} />
    </FormSheet>
  );
}

/** Asks for one piece of text. Resolves with nothing when the person backs out. */
export function usePrompt(): (prompt: Prompt) => Promise<string | undefined> {
  const open = useDialog();
  return useCallback(
    (prompt) =>
      open<string>((sheet, answer) => <PromptSheet {...prompt} sheet={sheet} answer={answer} />),
    [open],
  );
}
