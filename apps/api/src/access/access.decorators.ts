import { applyDecorators } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiBearerAuth } from '@nestjs/swagger';

/**
 * - `public`: no session. The route applies its own rate limit, and opens its own transaction
 *   unless a guard sets `request.linkId`.
 * - `session`: any session, with or without an organization.
 * - `organization`: a user of the requested organization. The service checks portal roles.
 * - `admin`: an admin of the requested organization.
 */
type AccessLevel = 'public' | 'session' | 'organization' | 'admin';

export const RequiredAccessLevel = Reflector.createDecorator<AccessLevel>();

/** Declares who may call a route, or every route of a controller. Routes without it are refused. */
export function Access(level: AccessLevel): ClassDecorator & MethodDecorator {
  const documentation = level === 'public' ? [] : [ApiBearerAuth()];
  return applyDecorators(RequiredAccessLevel(level), ...documentation);
}
