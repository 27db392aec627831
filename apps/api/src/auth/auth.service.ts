import { Injectable } from '@nestjs/common';
import type { RequestCode, SignedIn, VerifyCode, VerifyLink } from '@toeboard/contracts';
import { ChangeService } from '../change/change.service';
import { InvalidFieldError } from '../common/errors';
import { getSingleRow } from '../database/rows';
import { identities } from '../database/schema';
import { MembershipService } from '../member/membership.service';
import { RateLimiter } from '../rate-limit/rate-limiter';
import { ChallengeService } from './challenge.service';
import { SessionService } from './session.service';
import { ATTEMPTS_PER_EMAIL, CALLS_PER_IP_ADDRESS, REQUESTS_PER_EMAIL } from './sign-in-limits';

/** Derives a provisional name: `site.office@example.com` gives `Site Office`. */
function deriveDisplayName(email: string): string {
  const localPart = email.slice(0, email.indexOf('@'));
  return localPart.replace(/\b[._-]+\b/g, ' ').replace(/\b\w/g, (letter) => letter.toUpperCase());
}

@Injectable()
export class AuthService {
  constructor(
    private readonly changes: ChangeService,
    private readonly rateLimiter: RateLimiter,
    private readonly challenges: ChallengeService,
    private readonly sessionService: SessionService,
    private readonly memberships: MembershipService,
  ) {}

  async requestCode({ email }: RequestCode, ipAddress: string): Promise<void> {
    await this.rateLimiter.recordHit(CALLS_PER_IP_ADDRESS, ipAddress);
    await this.rateLimiter.recordHit(REQUESTS_PER_EMAIL, email);
    await this.changes.runChange((change) => this.challenges.issueChallenge(change, email));
  }

  async verifyCode({ email, code, deviceName }: VerifyCode, ipAddress: string): Promise<SignedIn> {
    await this.rateLimiter.recordHit(CALLS_PER_IP_ADDRESS, ipAddress);
    await this.rateLimiter.recordHit(ATTEMPTS_PER_EMAIL, email);
    const challengeId = await this.challenges.checkCode(email, code);
    const signedIn = challengeId && (await this.completeSignIn(challengeId, deviceName));
    if (!signedIn) throw new InvalidFieldError('code', 'This code is wrong or has expired.');
    return signedIn;
  }

  async verifyLink({ token, deviceName }: VerifyLink, ipAddress: string): Promise<SignedIn> {
    await this.rateLimiter.recordHit(CALLS_PER_IP_ADDRESS, ipAddress);
    const challengeId = this.challenges.checkLinkToken(token);
    const signedIn = challengeId && (await this.completeSignIn(challengeId, deviceName));
    if (!signedIn) throw new InvalidFieldError('token', 'This link has been used or has expired.');
    return signedIn;
  }

  /** Returns null if the challenge is expired or already used. */
  private async completeSignIn(challengeId: string, deviceName?: string): Promise<SignedIn | null> {
    return this.changes.runChange(async (change) => {
      const email = await this.challenges.consumeChallenge(change, challengeId);
      if (!email) return null;
      const identity = getSingleRow(
        await change.tx
          .insert(identities)
          .values({ email, displayName: deriveDisplayName(email) })
          .onConflictDoUpdate({ target: identities.email, set: { email } })
          .returning(),
      );
      await this.memberships.acceptInvites(change, identity);
      await this.rateLimiter.resetCounter(REQUESTS_PER_EMAIL, email);
      await this.rateLimiter.resetCounter(ATTEMPTS_PER_EMAIL, email);
      return this.sessionService.createSession(change, identity.id, deviceName);
    });
  }
}
