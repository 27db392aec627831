import type { CreatePortal } from '@toeboard/contracts';
import type { ReactNode } from 'react';
import { makeStyles, PORTAL_COLORS } from '../../../shared/theme';
import { Icon, Labelled, Stack, Tappable, useField } from '../../../shared/ui';
import type { PortalForm, PortalFormValues } from '../hooks/usePortalForm';

export function ColorField({ control }: Pick<PortalForm, 'control'>): ReactNode {
  const styles = useStyles();
  const { value, error, onChange } = useField<string, PortalFormValues, CreatePortal>(
    control,
    'color',
  );
  return (
    <Labelled label="Colour" error={error}>
      <Stack row wrap gap="none" role="radiogroup" aria-label="Colour">
        {Object.entries(PORTAL_COLORS).map(([name, color]) => {
          const isSelected = color === value?.toUpperCase();
          return (
            <Tappable
              key={name}
              haptic
              role="radio"
              aria-label={name}
              aria-checked={isSelected}
              onPress={() => onChange(color)}
              style={[styles.target, isSelected && styles.selected]}
            >
              <Stack
                fill
                align="center"
                justify="center"
                style={[styles.swatch, { backgroundColor: color }]}
              >
                {isSelected && <Icon name="check" size={18} color="ink" />}
              </Stack>
            </Tappable>
          );
        })}
      </Stack>
    </Labelled>
  );
}

const useStyles = makeStyles(({ colors, radius, size }) => ({
  target: {
    width: size.tap,
    height: size.tap,
    padding: 3,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.page,
  },
  selected: { borderColor: colors.text },
  swatch: { borderRadius: radius.full },
}));
