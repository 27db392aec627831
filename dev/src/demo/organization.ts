import { addMember, createAdmin, createPortal, type TestUser } from '@toeboard/api/testing';
import type { Subcontractor } from '@toeboard/contracts';
import { backdateClock, DEMO_TIME_ZONE, type Demo, type DemoServer } from './demo';
import { DEMO_LOGINS } from './logins';

async function seedPortals(admin: TestUser): Promise<Demo['portals']> {
  return {
    harbor: await createPortal(admin, {
      name: 'Harbor Expansion',
      typeLabel: 'client_project',
      modules: ['subcontractors', 'documents', 'tasks', 'chat'],
      color: '#66B0FF',
      customFields: [
        {
          key: 'area',
          label: 'Work area',
          kind: 'choice',
          required: false,
          options: ['North quay', 'South quay', 'Yard'],
        },
        { key: 'crew', label: 'Crew size', kind: 'number', required: false, options: [] },
        {
          key: 'inducted',
          label: 'Site induction done',
          kind: 'yes-no',
          required: false,
          options: [],
        },
      ],
    }),
    depot: await createPortal(admin, {
      name: 'Eastgate Rail Depot',
      typeLabel: 'subcontractor_tracking',
      modules: ['subcontractors', 'documents', 'tasks'],
      color: '#C39BFF',
    }),
    audit: await createPortal(admin, {
      name: 'Site Audit Program',
      typeLabel: 'audit_compliance',
      modules: ['subcontractors', 'documents', 'tasks', 'chat', 'inspections'],
      color: '#5EDBC8',
    }),
  };
}

export async function seedOrganization(server: DemoServer): Promise<Demo> {
  backdateClock(server, { days: 120 });
  const admin = await createAdmin(server, { ...DEMO_LOGINS.admin, timeZone: DEMO_TIME_ZONE });
  const portals = await seedPortals(admin);
  const { harbor } = portals;
  const apex = await admin.post<Subcontractor>(`/portals/${harbor.id}/subcontractors`, {
    companyName: 'Apex Scaffold',
    trade: 'Scaffolding',
    contactEmail: DEMO_LOGINS.contact.email,
    phone: '+44 20 7946 0101',
  });

  const [manager, member, advisor, client, contact] = await Promise.all([
    addMember(server, admin, harbor, { ...DEMO_LOGINS.manager, role: 'manager' }),
    addMember(server, admin, harbor, { ...DEMO_LOGINS.member, role: 'member' }),
    addMember(server, admin, harbor, {
      email: 'hse.advisor@northline.example',
      displayName: 'HSE Advisor',
      role: 'member',
    }),
    addMember(server, admin, harbor, { ...DEMO_LOGINS.client, role: 'client' }),
    addMember(server, admin, harbor, {
      ...DEMO_LOGINS.contact,
      role: 'subcontractor',
      subcontractorId: apex.id,
    }),
  ]);
  for (const { id } of [portals.depot, portals.audit]) {
    await admin.post(`/portals/${id}/invites`, { email: manager.email, role: 'manager' });
    await admin.post(`/portals/${id}/invites`, { email: member.email, role: 'member' });
    await admin.post(`/portals/${id}/invites`, { email: advisor.email, role: 'member' });
  }
  return { server, portals, apex, users: { admin, manager, member, advisor, client, contact } };
}
