import type { CreatePortal, Me, Portal, PortalRole, Subcontractor } from '@toeboard/contracts';
import { randomUUID } from 'node:crypto';
import { ApiClient } from './api-client';
import type { MailInbox } from './mail-inbox';

/** A running server and the inbox that it sends mail to. */
export interface ServerEndpoint {
  url: string;
  inbox: MailInbox;
}

/** A client that is signed in as a user of one organization. */
export class TestUser extends ApiClient {
  readonly id: string;
  readonly email: string;
  readonly displayName: string;

  constructor(
    { serverUrl, token }: ApiClient,
    readonly me: Me,
  ) {
    if (!me.id || !me.orgId) throw new Error(`${me.email} belongs to no organization`);
    super(serverUrl, token, me.orgId);
    this.id = me.id;
    this.email = me.email;
    this.displayName = me.displayName;
  }
}

export function generateEmail(prefix = 'person'): string {
  return `${prefix}-${randomUUID().slice(0, 8)}@toeboard.example`;
}

/** Requests a sign-in, and reads its code and link from the inbox. */
export async function requestSignIn({ url, inbox }: ServerEndpoint, email: string) {
  const fromIndex = inbox.mails.length;
  await new ApiClient(url).post('/auth/request', { email });
  const { subject, link = '' } = await inbox.waitForMail(email, /sign-in code/, fromIndex);
  return { code: subject.slice(0, 6), link };
}

/** Signs in by mail, and returns a client that names no organization. */
export async function signIn(server: ServerEndpoint, email = generateEmail()): Promise<ApiClient> {
  const { code } = await requestSignIn(server, email);
  const { token } = await new ApiClient(server.url).post('/auth/verify', { email, code });
  return new ApiClient(server.url, token);
}

async function createUser(session: ApiClient, orgId: string, displayName: string) {
  const client = new ApiClient(session.serverUrl, session.token, orgId);
  return new TestUser(client, await client.patch<Me>('/me', { displayName }));
}

/** Creates an organization, and returns its admin. */
export async function createAdmin(
  server: ServerEndpoint,
  {
    email = generateEmail('admin'),
    displayName = 'Safety Lead',
    organizationName = 'Northline Builds',
    timeZone = 'UTC',
  } = {},
): Promise<TestUser> {
  const session = await signIn(server, email);
  const organization = await session.post('/organizations', { name: organizationName, timeZone });
  return createUser(session, organization.id, displayName);
}

export function createPortal(admin: TestUser, fields: Partial<CreatePortal> = {}): Promise<Portal> {
  return admin.post('/portals', {
    name: 'Harbor Expansion',
    typeLabel: 'client_project',
    modules: ['subcontractors', 'documents', 'tasks', 'chat', 'inspections'],
    color: '#66B0FF',
    ...fields,
  });
}

interface MemberOptions {
  role: PortalRole;
  subcontractorId?: string;
  email?: string;
  displayName?: string;
}

const DEFAULT_NAMES: Record<PortalRole, string> = {
  manager: 'Project Manager',
  member: 'Site Supervisor',
  client: 'Client Representative',
  subcontractor: 'Company Contact',
};

/** Invites a person to `portal`, and signs them in. */
export async function addMember(
  server: ServerEndpoint,
  inviter: TestUser,
  portal: Portal,
  { role, subcontractorId, email = generateEmail(role), displayName }: MemberOptions,
): Promise<TestUser> {
  await inviter.post(`/portals/${portal.id}/invites`, { email, role, subcontractorId });
  return createUser(await signIn(server, email), portal.orgId, displayName ?? DEFAULT_NAMES[role]);
}

/** Adds a company to `portal`, with a signed-in contact. */
export async function addCompanyWithContact(
  server: ServerEndpoint,
  manager: TestUser,
  portal: Portal,
  companyName = 'Apex Scaffold',
) {
  const route = `/portals/${portal.id}/subcontractors`;
  const subcontractor = await manager.post<Subcontractor>(route, { companyName });
  const contact = await addMember(server, manager, portal, {
    role: 'subcontractor',
    subcontractorId: subcontractor.id,
    displayName: `${companyName} Office`,
  });
  return { subcontractor, contact };
}

/** Creates an organization with one portal, its staff and a client. */
export async function createProject(server: ServerEndpoint, fields: Partial<CreatePortal> = {}) {
  const admin = await createAdmin(server);
  const portal = await createPortal(admin, fields);
  const [manager, member, client] = await Promise.all([
    addMember(server, admin, portal, { role: 'manager' }),
    addMember(server, admin, portal, { role: 'member' }),
    addMember(server, admin, portal, { role: 'client' }),
  ]);
  return { admin, portal, manager, member, client };
}
export type Project = Awaited<ReturnType<typeof createProject>>;
