import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useResetToHome } from '../../../navigation/useResetToHome';
import { useMe, useSession } from '../../../shared/session';
import { useActionSheet, type SheetAction } from '../../../shared/ui';

/** Returns a function that opens the organization switcher. */
export function useOrganizationMenu(): () => void {
  const me = useMe();
  const { switchOrganization } = useSession();
  const navigation = useAppNavigation();
  const resetToHome = useResetToHome();
  const showActions = useActionSheet();

  const switchActions = me.organizations.map(({ id, name }): SheetAction => ({
    label: name,
    icon: 'briefcase',
    selected: id === me.orgId,
    onPress() {
      if (id === me.orgId) return;
      resetToHome();
      switchOrganization(id);
    },
  }));

  return () =>
    void showActions({
      title: 'Your organizations',
      actions: [
        ...switchActions,
        me.canCreateOrganization && {
          label: 'Create organization',
          icon: 'plus',
          onPress: () => navigation.navigate('NewOrganization'),
        },
      ],
    });
}
