import { z } from 'zod';
import { idSchema, instantSchema } from './fields';
import { pageQuerySchema } from './page';

export const notificationKindSchema = z.enum(['mention', 'assignment', 'status', 'expiry']);
export type NotificationKind = z.infer<typeof notificationKindSchema>;

const notificationTargetSchema = z.enum([
  'portal',
  'subcontractor',
  'task',
  'document',
  'message',
  'inspection',
  'hazard',
]);
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

/** Where inside its target a notification opens. */
const notificationFocusSchema = z
  .object({
    commentId: idSchema,
    channelId: idSchema,
    parentId: idSchema,
    qualificationId: idSchema,
    workerId: idSchema,
  })
  .partial();
export type NotificationFocus = z.infer<typeof notificationFocusSchema>;

export const notificationSchema = z.object({
  id: idSchema,
  userId: idSchema,
  orgId: idSchema,
  portalId: idSchema,
  kind: notificationKindSchema,
  targetType: notificationTargetSchema,
  targetId: idSchema,
  focus: notificationFocusSchema,
  text: z.string(),
  createdAt: instantSchema,
  readAt: instantSchema.nullable(),
});
export type Notification = z.infer<typeof notificationSchema>;

export const notificationQuerySchema = pageQuerySchema.extend({
  filter: z.enum(['all', 'unread']).default('all'),
});
export type NotificationQuery = z.infer<typeof notificationQuerySchema>;

/** The unread count stops at this value, so its cost does not grow with the feed. */
export const MAX_UNREAD_COUNT = 100;

export const unreadCountSchema = z.object({ unreadCount: z.number().int() });
export type UnreadCount = z.infer<typeof unreadCountSchema>;

/** With `createdUntil` (inclusive), a request that was queued offline leaves later items unread. */
export const markAllReadSchema = z.object({ createdUntil: instantSchema.optional() }).default({});
export type MarkAllRead = z.infer<typeof markAllReadSchema>;

/** The maximum number of items that `GET /me/pushes` returns. */
export const MAX_PENDING_PUSHES = 100;

export const deliveryMethodSchema = z.enum(['push', 'email']);
export type DeliveryMethod = z.infer<typeof deliveryMethodSchema>;

export const notificationSettingsSchema = z.object({
  push: z.record(notificationKindSchema, z.boolean()),
  email: z.record(notificationKindSchema, z.boolean()),
});
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

export const updateNotificationSettingSchema = z.object({
  method: deliveryMethodSchema,
  kind: notificationKindSchema,
  isEnabled: z.boolean(),
});
export type UpdateNotificationSetting = z.infer<typeof updateNotificationSettingSchema>;
