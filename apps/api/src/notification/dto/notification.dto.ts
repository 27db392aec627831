import {
  markAllReadSchema,
  notificationQuerySchema,
  notificationSchema,
  notificationSettingsSchema,
  pageSchema,
  unreadCountSchema,
  updateNotificationSettingSchema,
} from '@toeboard/contracts';
import { createZodDto } from 'nestjs-zod';

export class MarkAllReadDto extends createZodDto(markAllReadSchema) {}
export class NotificationPageDto extends createZodDto(pageSchema(notificationSchema)) {}
export class NotificationQueryDto extends createZodDto(notificationQuerySchema) {}
export class NotificationSettingsDto extends createZodDto(notificationSettingsSchema) {}
export class UnreadCountDto extends createZodDto(unreadCountSchema) {}
export class UpdateNotificationSettingDto extends createZodDto(updateNotificationSettingSchema) {}
