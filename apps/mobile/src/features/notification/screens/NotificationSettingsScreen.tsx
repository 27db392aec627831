import {
  notificationKindSchema,
  type DeliveryMethod,
  type NotificationKind,
} from '@toeboard/contracts';
import type { ReactNode } from 'react';
import { useRead } from '../../../shared/api';
import { useQueue, useQueuedEntries } from '../../../shared/offline';
import {
  QueryView,
  RowGroup,
  Screen,
  Section,
  SwitchRow,
  Text,
  useToast,
} from '../../../shared/ui';
import { PermissionNotice } from '../components/PermissionNotice';
import { settingsRead, updateSettingWrite } from '../services/notification-api';
import { KIND_APPEARANCE } from '../services/notification-kinds';

const SECTIONS: { method: DeliveryMethod; title: string; description: string }[] = [
  {
    method: 'push',
    title: 'Push',
    description:
      'Alerts arrive at once while Toeboard is open. When it is closed they can be late, so keep e-mail on for what matters.',
  },
  {
    method: 'email',
    title: 'E-mail',
    description: 'One e-mail gathers what is still unread after ten minutes.',
  },
];

export function NotificationSettingsScreen(): ReactNode {
  const queue = useQueue();
  const toast = useToast();
  const query = useRead(settingsRead);
  const entries = useQueuedEntries(updateSettingWrite, query);

  function findQueuedValue(method: DeliveryMethod, kind: NotificationKind): boolean | undefined {
    return entries
      .filter(
        ({ input, state }) =>
          state !== 'rejected' && input.method === method && input.kind === kind,
      )
      .at(-1)?.input.isEnabled;
  }

  function updateSetting(method: DeliveryMethod, kind: NotificationKind, isEnabled: boolean): void {
    try {
      queue.enqueue(updateSettingWrite, { method, kind, isEnabled });
    } catch (error) {
      toast.error(error);
    }
  }

  return (
    <Screen narrow title="Notification settings" subtitle="Your feed always shows everything">
      <QueryView query={query}>
        {(settings) => (
          <>
            <PermissionNotice explainsDenial />
            {SECTIONS.map(({ method, title, description }) => (
              <Section key={method} title={title}>
                <RowGroup>
                  {notificationKindSchema.options.map((kind) => (
                    <SwitchRow
                      key={kind}
                      icon={KIND_APPEARANCE[kind].icon}
                      label={KIND_APPEARANCE[kind].settingLabel}
                      value={findQueuedValue(method, kind) ?? settings[method][kind]}
                      onChange={(isEnabled) => updateSetting(method, kind, isEnabled)}
                    />
                  ))}
                </RowGroup>
                <Text variant="caption" color="muted">
                  {description}
                </Text>
              </Section>
            ))}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
