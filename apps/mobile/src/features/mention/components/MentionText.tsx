import type { MentionedUser } from '@toeboard/contracts';
import { splitMentions } from '@toeboard/shared';
import type { ComponentProps, ReactNode } from 'react';
import { makeStyles } from '../../../shared/theme';
import { Text } from '../../../shared/ui';

interface MentionTextProps extends Omit<ComponentProps<typeof Text>, 'children'> {
  body: string;
  mentionedUsers: readonly MentionedUser[];
}

/** The text of a comment or a message, with its mentions highlighted. */
export function MentionText({ body, mentionedUsers, ...textProps }: MentionTextProps): ReactNode {
  const styles = useStyles();
  return (
    <Text {...textProps}>
      {splitMentions(body, mentionedUsers).map(({ text, isMention }, index) =>
        isMention ? (
          <Text key={index} color="accent" style={styles.mention}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const useStyles = makeStyles(({ fonts }) => ({ mention: { fontFamily: fonts.semibold } }));
