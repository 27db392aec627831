import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ORGANIZATION_HEADER } from '@toeboard/contracts';
import { ForbiddenError, UnauthenticatedError } from '../common/errors';
import { getRequest } from '../http/request';
import { RequiredAccessLevel } from './access.decorators';
import { requireGrant } from './caller';
import { GrantService } from './grant.service';

const BEARER_TOKEN = /^Bearer (\S+)$/i;

@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly grants: GrantService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const targets = [context.getHandler(), context.getClass()];
    const level = this.reflector.getAllAndOverride(RequiredAccessLevel, targets);
    if (!level) throw new ForbiddenError();
    if (level === 'public') return true;

    const request = getRequest(context);
    const token = BEARER_TOKEN.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw new UnauthenticatedError();
    request.caller = await this.grants.loadCaller(token, request.get(ORGANIZATION_HEADER));
    if (level === 'session') return true;

    const grant = requireGrant(request.caller);
    if (level === 'admin' && !grant.isAdmin) throw new ForbiddenError('Only an admin can do this.');
    return true;
  }
}
