import type { ReactNode } from 'react';
import { useDevice } from '../../../shared/device';
import { Notice } from '../../../shared/ui';
import { useTrayPermission } from '../hooks/useTrayPermission';

/** Offers the system's permission prompt. With `explainsDenial`, it also says how to undo a denial. */
export function PermissionNotice({ explainsDenial }: { explainsDenial?: boolean }): ReactNode {
  const { kind, pickers } = useDevice();
  const { permission, requestPermission } = useTrayPermission();

  if (permission === 'undecided') {
    return (
      <Notice
        icon="bell"
        message="Get alerts while Toeboard is in the background."
        action={{ label: 'Turn on', onPress: requestPermission }}
      />
    );
  }
  if (permission !== 'denied' || !explainsDenial) return null;
  return (
    <Notice
      tone="warning"
      icon="bell-off"
      title={`Alerts are blocked on this ${kind}`}
      message={`You still see them inside Toeboard. To get them elsewhere, allow notifications in your ${kind}’s settings.`}
      action={pickers.openSettings && { label: 'Settings', onPress: pickers.openSettings }}
    />
  );
}
