import type { GateCheck, Portal, Roster, RosterWorker } from '@toeboard/contracts';
import { generateId } from '../factories';
import type { MemoryServer } from '../server/memory-server';
import { paginateRows } from '../server/responses';

/** Serves a roster with one cleared worker, and an empty log. */
export function addGateRoutes(server: MemoryServer, portal: Portal) {
  const cardId = generateId();
  const subcontractorId = generateId();
  const worker: RosterWorker = {
    id: generateId(),
    name: 'Lead Rigger',
    trade: 'Lifting',
    photoKey: null,
    cardId,
    withdrawnCardIds: [],
    removedAt: null,
    covers: [[['2020-01-01', null]]],
  };
  const roster: Roster = {
    types: [{ typeId: generateId(), name: 'Site induction', warnDays: 30 }],
    companies: [
      {
        subcontractorId,
        name: 'Delta Cranes',
        requirements: [],
        suspension: null,
        workers: [worker],
      },
    ],
  };

  server.addRoute('GET /portals/:id/gate-roster', ({ query }) => {
    const version = worker.cardId ?? 'withdrawn';
    return {
      generatedAt: new Date().toISOString(),
      version,
      roster: query.knownVersion === version ? null : roster,
    };
  });
  server.addRoute('GET /portals/:id/gate-checks', ({ query }) =>
    paginateRows<GateCheck>([], query),
  );
  server.addRoute('POST /portals/:id/gate-checks', ({ body }) => body);

  function withdrawCard() {
    Object.assign(worker, { cardId: null, withdrawnCardIds: [cardId] });
    server.emit('changed', { resource: 'worker' });
  }

  return { path: `portals/${portal.id}/gate`, subcontractorId, worker, cardId, withdrawCard };
}
