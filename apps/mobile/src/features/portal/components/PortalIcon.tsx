import type { Portal, PortalType } from '@toeboard/contracts';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getForegroundColor, makeStyles } from '../../../shared/theme';
import { Icon, type IconName } from '../../../shared/ui';

const TYPE_ICONS: Record<PortalType, IconName> = {
  client_project: 'briefcase',
  subcontractor_tracking: 'truck',
  document_control: 'file-text',
  audit_compliance: 'clipboard',
  custom: 'sliders',
};

export function PortalIcon({ portal }: { portal: Portal }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.tile, { backgroundColor: portal.color }]}>
      <Icon
        name={TYPE_ICONS[portal.typeLabel]}
        size={18}
        color={getForegroundColor(portal.color)}
      />
    </View>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
}));
