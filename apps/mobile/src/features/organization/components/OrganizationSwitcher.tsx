import type { ReactNode } from 'react';
import { useMe, useOrganization } from '../../../shared/session';
import { makeStyles } from '../../../shared/theme';
import { Icon, Tappable, Text } from '../../../shared/ui';
import { useOrganizationMenu } from '../hooks/useOrganizationMenu';

/** The current organization's name. It is a button for a user in two or more organizations. */
export function OrganizationSwitcher(): ReactNode {
  const styles = useStyles();
  const { organizations } = useMe();
  const { name } = useOrganization();
  const openMenu = useOrganizationMenu();
  const label = (
    <Text variant="caption" color="muted" numberOfLines={1} style={styles.label}>
      {name}
    </Text>
  );
  if (organizations.length < 2) return label;

  return (
    <Tappable aria-label={`${name}, switch organization`} onPress={openMenu} style={styles.button}>
      {label}
      <Icon name="chevron-down" size={15} color="muted" />
    </Tappable>
  );
}

const useStyles = makeStyles(({ size, space, type }) => ({
  label: { flexShrink: 1 },
  button: {
    minHeight: size.tap,
    // The touch target overlaps the title, so the header keeps the height of one caption line.
    marginVertical: (type.caption.lineHeight - size.tap) / 2,
    zIndex: 1,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
}));
