import type { Fixture } from '../fixture';
import type { Users } from '../fixture/users';
import type { Scope } from '../support/markers';
import type { Group } from '../support/people';
import type { RouteRequest } from '../support/requests';

type RequestBuilder = (fixture: Fixture) => RouteRequest | Promise<RouteRequest>;

/**
 * One request, and its expected outcome for each person. Anyone in neither group gets the answer
 * for a target that does not exist, and `nobody` gets 401.
 */
export interface AccessRow {
  /** As `listRoutes` names it. */
  route: string;
  /** Distinguishes the rows of one route. */
  variant?: string;
  /** Who succeeds, least privileged first. */
  allowed: Group;
  /** Who may know that the target exists, and gets 403 unless `allowed`. */
  forbidden?: Group;
  scope?: Scope;
  /** Builds a valid request. For a write, it runs once for each person in `allowed`. */
  buildRequest?: RequestBuilder;
  /** Creates a separate set of people, for a route that renames or signs out its caller. */
  createUsers?: (fixture: Fixture) => Promise<Users>;
  /** The request holds its own credential, so its response is checked as this person's. */
  credentialOwner?: 'contact';
  /** A write that changes nothing in the portal, and so also works when that is archived. */
  isAllowedWhenArchived?: boolean;
}

/** Builds a request whose only input is the `:id` path parameter, with an optional `body`. */
export function targetId(
  getRecord: (fixture: Fixture) => { id: string } | Promise<{ id: string }>,
  body?: object,
): RequestBuilder {
  return async (fixture) => ({ params: { id: (await getRecord(fixture)).id }, body });
}

export const targetPortal = targetId(({ portal }) => portal);
export const targetSubcontractor = targetId(({ subcontractor }) => subcontractor);

/** Returns the same row for each of `routes`. */
export function repeatRow(routes: string[], row: Omit<AccessRow, 'route'>): AccessRow[] {
  return routes.map((route) => ({ route, ...row }));
}

/** Sets `scope` on the `rows` that have none. */
export function applyScope(scope: Scope, rows: AccessRow[]): AccessRow[] {
  return rows.map((row) => ({ scope, ...row }));
}

export function getRowName({ route, variant }: AccessRow): string {
  return variant ? `${route} (${variant})` : route;
}

export async function buildRequest(row: AccessRow, fixture: Fixture): Promise<RouteRequest> {
  return (await row.buildRequest?.(fixture)) ?? {};
}
