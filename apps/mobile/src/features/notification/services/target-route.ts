import type { Notification } from '@toeboard/contracts';
import type { RootRoutes } from '../../../navigation/routes';

type Route = {
  [Name in keyof RootRoutes]: { name: Name; params: RootRoutes[Name] };
}[keyof RootRoutes];

export const FEED_ROUTE: Route = { name: 'Tabs', params: { screen: 'Notifications' } };

/** Returns the screen that shows a notification's target at its focus. */
export function getTargetRoute({ targetType, targetId, focus }: Notification): Route {
  const { commentId, channelId, parentId, qualificationId, workerId } = focus;
  switch (targetType) {
    case 'portal':
      return { name: 'PortalHome', params: { portalId: targetId } };
    case 'task':
      return { name: 'TaskDetail', params: { taskId: targetId, commentId } };
    case 'document':
      return { name: 'DocumentViewer', params: { documentId: targetId, commentId } };
    case 'inspection':
      return { name: 'Inspection', params: { inspectionId: targetId } };
    case 'hazard':
      return { name: 'HazardDetail', params: { hazardId: targetId } };
    case 'subcontractor': {
      const params = { subcontractorId: targetId, qualificationId };
      if (workerId) return { name: 'WorkerDetail', params: { ...params, workerId } };
      return { name: 'SubcontractorDetail', params };
    }
    case 'message': {
      if (!channelId) return FEED_ROUTE;
      const params = { channelId, messageId: targetId };
      if (parentId) return { name: 'Thread', params: { ...params, parentId } };
      return { name: 'Channel', params };
    }
    default:
      // A newer server can send a `targetType` that this build does not know.
      return FEED_ROUTE;
  }
}
