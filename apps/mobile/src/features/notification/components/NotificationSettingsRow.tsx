import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { Row } from '../../../shared/ui';

export function NotificationSettingsRow(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Row
      chevron
      icon="bell"
      title="Notification settings"
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );
}
