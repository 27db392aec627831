import { useEffect, useRef } from 'react';
import { useSession } from '../shared/session';
import { useToast } from '../shared/ui';

/** Says why the screens change when the user is removed from the current organization. */
export function useRemovalNotice(): void {
  const { me } = useSession();
  const toast = useToast();
  const previousMe = useRef(me);

  useEffect(() => {
    const previous = previousMe.current;
    previousMe.current = me;
    if (!me || me.authId !== previous?.authId) return;
    const organization = previous.organizations.find(({ id }) => id === previous.orgId);
    if (organization && !me.organizations.some(({ id }) => id === organization.id)) {
      toast.show(`You are no longer a member of ${organization.name}`, { tone: 'danger' });
    }
  }, [me, toast]);
}
