import type { CustomValue } from '@toeboard/contracts';
import type { ReactNode } from 'react';
import { makeStyles, useTheme, type Tone } from '../../../../shared/theme';
import { Icon, Stack, Tappable, Text, type IconName } from '../../../../shared/ui';

export interface AnswerOption {
  value: CustomValue;
  label: string;
  tone: Tone;
  icon?: IconName;
}

interface AnswerButtonsProps {
  label: string;
  options: readonly AnswerOption[];
  value: CustomValue;
  onSelect(value: CustomValue): void;
}

/** Larger than `Segmented`, and filled when selected: for gloves and sunlight. */
export function AnswerButtons({ label, options, value, onSelect }: AnswerButtonsProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Stack row wrap gap="sm" role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const fill = { backgroundColor: colors[option.tone], borderColor: colors[option.tone] };
        return (
          <Tappable
            key={option.label}
            haptic
            role="radio"
            aria-label={`${option.label}: ${label}`}
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            style={[styles.button, isSelected && fill]}
          >
            {option.icon && (
              <Icon name={option.icon} size={18} color={isSelected ? 'card' : option.tone} />
            )}
            <Text variant="button" color={isSelected ? 'card' : 'text'} style={styles.label}>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  button: {
    flexGrow: 1,
    minWidth: '30%',
    maxWidth: '100%',
    minHeight: size.addButton,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  label: { flexShrink: 1 },
}));
