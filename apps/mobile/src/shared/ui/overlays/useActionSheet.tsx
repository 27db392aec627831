import { useCallback } from 'react';
import { Icon, type IconName } from '../basics/Icon';
import { selectedState } from '../basics/selected-state';
import { Row, RowGroup } from '../layout/Row';
import { Sheet } from './Sheet';
import { useDialog } from './useDialog';
import { useToast } from './useToast';

export interface SheetAction {
  label: string;
  detail?: string;
  icon?: IconName;
  destructive?: boolean;
  selected?: boolean;
  /** Runs once the sheet has hidden. If it rejects, a toast says why. */
  onPress(): unknown;
}

interface Menu {
  title: string;
  subtitle?: string;
  actions: readonly (SheetAction | false | null | undefined)[];
}

export function useActionSheet(): (menu: Menu) => Promise<void> {
  const open = useDialog();
  const toast = useToast();
  return useCallback(
    async ({ actions, ...heading }) => {
      const chosen = await open<SheetAction>((sheet, answer) => (
        <Sheet {...sheet} {...heading}>
          <RowGroup>
            {actions.map(
              (action, index) =>
                action && (
                  <Row
                    key={index}
                    title={action.label}
                    subtitle={action.detail}
                    icon={action.icon}
                    color={action.destructive ? 'danger' : undefined}
                    indicator={action.selected && <Icon name="check" color="accent" />}
                    {...selectedState(action.selected)}
                    onPress={() => answer(action)}
                  />
                ),
            )}
          </RowGroup>
        </Sheet>
      ));
      try {
        await chosen?.onPress();
      } catch (error) {
        toast.error(error);
      }
    },
    [open, toast],
  );
}
