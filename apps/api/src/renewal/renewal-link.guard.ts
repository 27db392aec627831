import { Inject, Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { Clock } from '../common/clock';
import { NotVisibleError } from '../common/errors';
import { verifySignedToken } from '../common/tokens';
import { Database } from '../database/database';
import { getRequest, isWriteRequest } from '../http/request';
import { RateLimiter, type RateLimit } from '../rate-limit/rate-limiter';
import { SETTINGS, type Settings } from '../settings/settings';
import { findActiveRequest, LINK_TOKEN_PURPOSE } from './renewal-link';

const CALLS_PER_IP_ADDRESS: RateLimit = {
  name: 'renewal-link-ip',
  maxHits: 600,
  windowMs: 10 * millisecondsInMinute,
  message: 'There have been too many requests from this network. Try again in 10 minutes.',
};

const READS_PER_LINK: RateLimit = {
  name: 'renewal-link-read',
  maxHits: 300,
  windowMs: millisecondsInHour,
  message: 'This link can be opened 300 times an hour. Try again later.',
};

const UPLOADS_PER_LINK: RateLimit = {
  name: 'renewal-link-upload',
  maxHits: 100,
  windowMs: millisecondsInHour,
  message: 'This link takes 100 uploads an hour. Try again later.',
};

/** Verifies and rate-limits the `token` path parameter. Guards run before an upload is received. */
@Injectable()
export class RenewalLinkGuard implements CanActivate {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly rateLimiter: RateLimiter,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const request = getRequest(context);
    await this.rateLimiter.recordHit(CALLS_PER_IP_ADDRESS, String(request.ip));

    const token = String(request.params.token);
    const linkId = verifySignedToken(this.settings.APP_SECRET, LINK_TOKEN_PURPOSE, token);
    if (!linkId || !(await findActiveRequest(this.database.orm, linkId, this.clock.now())))
      throw new NotVisibleError();

    const limit = isWriteRequest(request) ? UPLOADS_PER_LINK : READS_PER_LINK;
    await this.rateLimiter.recordHit(limit, linkId);
    request.linkId = linkId;
    return true;
  }
}
