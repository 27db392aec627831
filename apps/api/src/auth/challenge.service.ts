import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, lt, not, sql, type SQL } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Change } from '../change/change';
import { Clock } from '../common/clock';
import {
  areSecretsEqual,
  computeSignature,
  createSignedToken,
  verifySignedToken,
} from '../common/tokens';
import { Database } from '../database/database';
import { signInChallenges } from '../database/schema';
import { defineJob } from '../jobs/job';
import { JobRunner } from '../jobs/job-runner';
import { MailGateway } from '../mail/mail-gateway';
import { SETTINGS, type Settings } from '../settings/settings';
import { CHALLENGE_LIFETIME_MINUTES, MAX_ATTEMPTS_PER_CODE } from './sign-in-limits';

const LINK_PURPOSE = 'sign-in-link';
const SEND_CODE_JOB = defineJob<{ challengeId: string }>('auth:send-code', { priority: -10 });

/** Issues, mails and checks the one-time code and link of a sign-in. */
@Injectable()
export class ChallengeService implements OnModuleInit {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly jobs: JobRunner,
    private readonly mailGateway: MailGateway,
  ) {}

  onModuleInit(): void {
    this.jobs.registerHandler(SEND_CODE_JOB, ({ challengeId }) => this.sendCode(challengeId));
    this.jobs.registerPeriodicHandler('auth:purge-challenges', () =>
      this.database.orm.delete(signInChallenges).where(not(this.matchUnexpired())),
    );
  }

  /** Replaces any earlier challenge of `email`. */
  async issueChallenge(change: Change, email: string): Promise<void> {
    const expiresAt = addMinutes(change.now, CHALLENGE_LIFETIME_MINUTES).toISOString();
    const challenge = { email, id: randomUUID(), attemptCount: 0, expiresAt };
    await change.tx
      .insert(signInChallenges)
      .values(challenge)
      .onConflictDoUpdate({ target: signInChallenges.email, set: challenge });
    await change.enqueueJob(SEND_CODE_JOB, { challengeId: challenge.id });
  }

  /** Returns the challenge id if `code` is correct. The attempt is committed first, so parallel guesses all count. */
  async checkCode(email: string, code: string): Promise<string | null> {
    const { attemptCount } = signInChallenges;
    const [challenge] = await this.database.orm
      .update(signInChallenges)
      .set({ attemptCount: sql`${attemptCount} + 1` })
      .where(and(eq(signInChallenges.email, email), lt(attemptCount, MAX_ATTEMPTS_PER_CODE)))
      .returning();
    return challenge && areSecretsEqual(code, this.deriveCode(challenge.id)) ? challenge.id : null;
  }

  /** Returns the challenge id if `token` is correctly signed. */
  checkLinkToken(token: string): string | null {
    return verifySignedToken(this.settings.APP_SECRET, LINK_PURPOSE, token);
  }

  /** Deletes the challenge and returns its address, or null if it is expired or already used. */
  async consumeChallenge(change: Change, challengeId: string): Promise<string | null> {
    const [challenge] = await change.tx
      .delete(signInChallenges)
      .where(and(eq(signInChallenges.id, challengeId), this.matchUnexpired()))
      .returning();
    return challenge?.email ?? null;
  }

  private matchUnexpired(): SQL {
    return gt(signInChallenges.expiresAt, this.clock.now().toISOString());
  }

  private deriveCode(challengeId: string): string {
    const signature = computeSignature(this.settings.APP_SECRET, 'sign-in-code', challengeId);
    return String(signature.readBigUInt64BE() % 1_000_000n).padStart(6, '0');
  }

  private async sendCode(challengeId: string): Promise<void> {
    const [challenge] = await this.database.orm
      .select()
      .from(signInChallenges)
      .where(and(eq(signInChallenges.id, challengeId), this.matchUnexpired()));
    if (!challenge) return;

    const { APP_SECRET, PUBLIC_URL } = this.settings;
    const code = this.deriveCode(challengeId);
    const token = createSignedToken(APP_SECRET, LINK_PURPOSE, challengeId);
    await this.mailGateway.sendMail({
      to: challenge.email,
      subject: `${code} is your Toeboard sign-in code`,
      heading: 'Sign in to Toeboard',
      paragraphs: [
        `Enter this code, or use the link. Either works once, for ${CHALLENGE_LIFETIME_MINUTES} minutes.`,
      ],
      code,
      action: { label: 'Sign in', url: `${PUBLIC_URL}/sign-in/link?token=${token}` },
      footnote: 'If you did not ask to sign in, you can ignore this e-mail.',
    });
  }
}
