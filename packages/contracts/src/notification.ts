import { z } from 'zod';
import { idSchema, instantSchema } from './fields';

export const notificationKindSchema = z.enum(['mention', 'assignment', 'status', 'expiry']);
export type NotificationKind = z.infer<typeof notificationKindSchema>;

export const notificationTargetSchema = z.enum([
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
