import {
  addMember,
  createAdmin,
  createPortal,
  uploadDocument,
  type ServerEndpoint,
  type TestUser,
} from '@toeboard/api/testing';
import type { MentionedUser, Task } from '@toeboard/contracts';

/** The records that all devices write to, so that their writes contend. */
export interface Scenario {
  portalId: string;
  channelId: string;
  documentId: string;
  task: Task;
  people: MentionedUser[];
}

/** Creates an organization with one portal and `userCount` signed-in managers. */
export async function createScenario(
  server: ServerEndpoint,
  userCount: number,
): Promise<{ scenario: Scenario; admin: TestUser; users: TestUser[] }> {
  const admin = await createAdmin(server);
  const portal = await createPortal(admin);
  const users = await Promise.all(
    Array.from({ length: userCount }, (_, index) =>
      addMember(server, admin, portal, { role: 'manager', displayName: `Crew ${index + 1} Lead` }),
    ),
  );
  const channel = await admin.post(`/portals/${portal.id}/channels`, { name: 'lifts' });
  const document = await uploadDocument(admin, portal);
  const task = await admin.post<Task>(`/portals/${portal.id}/tasks`, {
    title: 'Check spill kits',
    assigneeUserId: admin.id,
  });
  const people = [admin, ...users].map(({ id, displayName }) => ({ userId: id, displayName }));
  return {
    scenario: { portalId: portal.id, channelId: channel.id, documentId: document.id, task, people },
    admin,
    users,
  };
}
