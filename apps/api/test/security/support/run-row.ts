import type { Fixture } from '../fixture';
import { buildRequest, type AccessRow } from '../table/row';
import { EVERYONE, type Person } from './people';
import {
  buildMissingRequest,
  isReadRoute,
  sendRequest,
  type RouteRequest,
  type RouteResponse,
} from './requests';

export interface CallResult {
  person: Person;
  response: RouteResponse;
  /** The answer to the same request for a missing target. Set if the target is hidden from `person`. */
  missingResponse?: RouteResponse;
}

/** `success` is any 2xx status. */
type Outcome = 'success' | number;

export function getOutcome({ status }: RouteResponse): Outcome {
  return status < 300 ? 'success' : status;
}

export function getHiddenStatus(route: string): number {
  return isReadRoute(route) ? 404 : 403;
}

export function getExpectedOutcome(row: AccessRow, person: Person): Outcome {
  if (row.allowed.includes(person)) return 'success';
  if (person === 'nobody') return 401;
  return row.forbidden?.includes(person) ? 403 : getHiddenStatus(row.route);
}

/**
 * Sends the row's request as each person. The refused people go first, and the first allowed person
 * then sends the very same request, which proves that it was valid and that its target still exists.
 */
export async function runRow(row: AccessRow, fixture: Fixture): Promise<CallResult[]> {
  const users = (await row.createUsers?.(fixture)) ?? fixture.users;
  const sharedRequest = await buildRequest(row, fixture);

  async function sendAs(person: Person, request: RouteRequest): Promise<CallResult> {
    return { person, response: await sendRequest(users[person], row.route, request) };
  }

  async function sendRefused(person: Person): Promise<CallResult> {
    const result = await sendAs(person, sharedRequest);
    if (person === 'nobody' || row.forbidden?.includes(person)) return result;
    const { response: missingResponse } = await sendAs(person, buildMissingRequest(sharedRequest));
    return { ...result, missingResponse };
  }

  async function sendAllowed(person: Person, index: number): Promise<CallResult> {
    const canShare = index === 0 || isReadRoute(row.route);
    return sendAs(person, canShare ? sharedRequest : await buildRequest(row, fixture));
  }

  const refusedPeople = EVERYONE.filter((person) => !row.allowed.includes(person));
  const refusals = await Promise.all(refusedPeople.map(sendRefused));
  return [...refusals, ...(await Promise.all(row.allowed.map(sendAllowed)))];
}
