import type { Session } from '@toeboard/contracts';
import { formatInstant } from '@toeboard/shared';
import { useEffect, type ReactNode } from 'react';
import { useRead, useWrite } from '../../../shared/api';
import { useOrganization } from '../../../shared/session';
import {
  Avatar,
  Badge,
  IconButton,
  QueryList,
  Row,
  Screen,
  useConfirm,
  useToast,
} from '../../../shared/ui';
import { revokeSession, sessionList } from '../services/profile-api';

export function DevicesScreen(): ReactNode {
  const { timeZone } = useOrganization();
  const confirm = useConfirm();
  const toast = useToast();
  const sessions = useRead(sessionList);
  const revocation = useWrite(revokeSession, ['user']);

  // A sign-in on another device emits no socket event, so a cached list may be incomplete.
  const { refetch } = sessions;
  useEffect(() => void refetch(), [refetch]);

  const signOutDevice = async ({ id, deviceName }: Session): Promise<void> => {
    const isConfirmed = await confirm({
      title: `Sign out ${deviceName}?`,
      message: 'It loses access at once, and needs a new code to sign in again.',
      confirmLabel: 'Sign out device',
      destructive: true,
      needsConnection: true,
    });
    if (!isConfirmed) return;
    revocation.mutate(id, {
      onSuccess: () => toast.show(`${deviceName} signed out`),
      onError: toast.error,
    });
  };

  return (
    <Screen title="Devices" subtitle="Where you are signed in">
      <QueryList
        query={sessions}
        items={sessions.data}
        keyExtractor={(session) => session.id}
        empty={{ icon: 'smartphone', title: 'No devices' }}
        renderItem={(session) => (
          <Row
            title={session.deviceName}
            subtitle={
              session.isCurrent
                ? 'Active now'
                : `Last active ${formatInstant(timeZone, session.lastSeenAt)}`
            }
            leading={<Avatar icon="smartphone" />}
            trailing={session.isCurrent && <Badge tone="success" label="This device" />}
            endControl={
              !session.isCurrent && (
                <IconButton
                  variant="plain"
                  icon="log-out"
                  color="danger"
                  label={`Sign out ${session.deviceName}`}
                  onPress={() => signOutDevice(session)}
                />
              )
            }
          />
        )}
      />
    </Screen>
  );
}
