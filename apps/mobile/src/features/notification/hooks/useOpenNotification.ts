import { CommonActions, StackActions } from '@react-navigation/native';
import type { Notification } from '@toeboard/contracts';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useMe, useSession } from '../../../shared/session';
import { SUMMARY_ID } from '../services/push-presenter';
import { FEED_ROUTE, getTargetRoute } from '../services/target-route';
import { useMarkRead } from './useMarkRead';

/** Returns a function that marks a notification as read and shows its target. */
export function useOpenNotification(): (notification: Notification) => void {
  const me = useMe();
  const { switchOrganization } = useSession();
  const navigation = useAppNavigation();
  const { markRead } = useMarkRead();

  return (notification) => {
    // The tray can outlive the session or the membership that a notification was for.
    if (!me.organizations.some(({ userId }) => userId === notification.userId)) return;

    const isSummary = notification.id === SUMMARY_ID;
    if (!isSummary) markRead(notification);
    const route = isSummary ? FEED_ROUTE : getTargetRoute(notification);

    if (notification.orgId !== me.orgId) {
      switchOrganization(notification.orgId);
      // The screens in the stack belong to the previous organization.
      const routes = route === FEED_ROUTE ? [route] : [FEED_ROUTE, route];
      navigation.dispatch(CommonActions.reset({ index: routes.length - 1, routes }));
    } else if (route === FEED_ROUTE) {
      navigation.dispatch(StackActions.popTo(route.name, { ...route.params }));
    } else {
      // `navigate` would reuse the top screen if it shows another item of the same type.
      navigation.dispatch(StackActions.push(route.name, route.params));
    }
  };
}
