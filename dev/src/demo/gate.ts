import type { CreateGateCheck, RosterResponse } from '@toeboard/contracts';
import { decideGateCheck, formatCardCode, type GateRequest } from '@toeboard/shared';
import { backdateClock, DEMO_TIME_ZONE, type Demo } from './demo';

const CHECK_INTERVAL_MS = 140_000;

/** Logs one check of each worker on the harbor portal, starting two hours ago. */
export async function seedGateChecks({ server, users, portals }: Demo): Promise<void> {
  const portalRoute = `/portals/${portals.harbor.id}`;
  backdateClock(server, { hours: 2 });
  const { roster, generatedAt } = await users.member.get<RosterResponse>(
    `${portalRoute}/gate-roster`,
  );
  if (!roster) throw new Error('GET gate-roster without knownVersion returned no roster');
  server.clock.resetTime();

  const workers = roster.companies.flatMap((company) => company.workers);
  for (const [index, { id, cardId }] of workers.entries()) {
    const now = Date.parse(generatedAt) + index * CHECK_INTERVAL_MS;
    const request: GateRequest = cardId
      ? { method: 'card', code: formatCardCode(cardId) }
      : { method: 'name', workerId: id };
    const { outcome, reasons } = decideGateCheck(request, {
      roster,
      generatedAt,
      now,
      timeZone: DEMO_TIME_ZONE,
      hasClockRolledBack: false,
    });
    const check: CreateGateCheck = {
      workerId: id,
      method: request.method,
      outcome,
      reasons,
      checkedAt: new Date(now).toISOString(),
      rosterGeneratedAt: generatedAt,
      wasOffline: true,
    };
    await users.member.post(`${portalRoute}/gate-checks`, check);
  }
}
