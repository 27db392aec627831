import { useMutation } from '@tanstack/react-query';
import type { Me } from '@toeboard/contracts';
import type { ReactNode } from 'react';
import { useApi } from '../../../shared/api';
import { useSession } from '../../../shared/session';
import { Button, useToast } from '../../../shared/ui';

/** A user with no organization has no socket, so a new invite is found only by reloading `/me`. */
export function CheckInvitesButton(): ReactNode {
  const api = useApi();
  const { refresh } = useSession();
  const toast = useToast();
  const check = useMutation({
    mutationFn: () => api.get<Me>('/me'),
    onSuccess: (me) => (me.orgId ? refresh() : toast.show('No invites yet', { tone: 'info' })),
    onError: toast.error,
  });
  return (
    <Button
      variant="secondary"
      label="Check for invites"
      busy={check.isPending}
      onPress={check.mutate}
    />
  );
}
