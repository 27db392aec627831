import type {
  GateCheck,
  GateCheckQuery,
  Portal,
  Roster,
  RosterResponse,
} from '@toeboard/contracts';
import { can, GATE_OUTCOME_LABELS } from '@toeboard/shared';
import { definePagedList, type PagedList, type Read } from '../../../shared/api';
import type { KeyValueStore } from '../../../shared/device';
import { defineQueuedWrite } from '../../../shared/offline';
import { defineCachedRoster } from '../../worker/services/worker-reads';
import { readClock } from './device-clock';

export const UNKNOWN_CARD = 'Unknown card';

export interface RosterCopy extends RosterResponse {
  roster: Roster;
  /** The clock's `rollbackCount` when the request started. */
  rollbackCount: number;
}

export function canCheckGate(portal: Portal): boolean {
  return portal.modules.includes('subcontractors') && can(portal, 'gate.check');
}

/** An unchanged roster is not downloaded again: only its `generatedAt` advances. */
export function defineRosterRead(portalId: string, store: KeyValueStore): Read<RosterCopy> {
  const { resources, route, shape } = defineCachedRoster(portalId);
  return {
    resources,
    route,
    shape,
    async load(api, getPrevious) {
      const previous = await getPrevious();
      const { rollbackCount } = readClock(store);
      const response = await api.get<RosterResponse>(route, { knownVersion: previous?.version });
      const roster = response.version === previous?.version ? previous.roster : response.roster;
      if (!roster) throw new Error(`GET ${route} returned a new version without a roster`);
      return { ...response, roster, rollbackCount };
    },
  };
}

export function defineGateLog(
  portalId: string,
  filter: Pick<GateCheckQuery, 'q' | 'outcome'>,
): PagedList<GateCheck> {
  return definePagedList('gateCheck', `/portals/${portalId}/gate-checks`, { params: filter });
}

export const recordCheckWrite = defineQueuedWrite(
  'gateCheck.record',
  ({
    portalId,
    workerName,
    companyName: _companyName,
    checkerName: _checkerName,
    ...body
  }: GateCheck & { portalId: string }) => ({
    label: `Gate check: ${workerName ?? UNKNOWN_CARD}`,
    preview: `${GATE_OUTCOME_LABELS[body.outcome]}. ${body.reasons.join(' ')}`,
    method: 'post',
    route: `/portals/${portalId}/gate-checks`,
    body,
    invalidates: ['gateCheck'],
  }),
);
