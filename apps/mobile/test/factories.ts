import type { Me, Portal } from '@toeboard/contracts';
import type { PickedFile } from '../src/shared/device';

let idCount = 0;

export function generateId() {
  return `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`;
}

export const ORG_ID = generateId();

type Membership = Me['organizations'][number];

export function buildMembership(overrides: Partial<Membership> = {}): Membership {
  return {
    id: ORG_ID,
    name: 'Northline Builds',
    timeZone: 'UTC',
    createdAt: '2026-01-05T08:00:00.000Z',
    userId: generateId(),
    orgRole: 'admin',
    ...overrides,
  };
}

/** Defaults to an admin of one organization. */
export function buildMe(overrides: Partial<Me> = {}): Me {
  const { email = 'safety.lead@northline.example', orgRole } = overrides;
  const { organizations = [buildMembership({ orgRole: orgRole ?? 'admin' })] } = overrides;
  return {
    id: organizations[0]?.userId ?? null,
    orgId: organizations[0]?.id ?? null,
    orgRole: organizations[0]?.orgRole ?? null,
    authId: email,
    email,
    displayName: 'Safety lead',
    hasName: true,
    pushToken: null,
    canCreateOrganization: true,
    organizations,
    ...overrides,
  };
}

export function buildPortal(overrides: Partial<Portal> = {}): Portal {
  return {
    id: generateId(),
    orgId: ORG_ID,
    name: 'Harbor Expansion',
    typeLabel: 'client_project',
    modules: ['subcontractors', 'documents', 'tasks', 'chat'],
    color: '#0B5CC2',
    customFields: [],
    archived: false,
    role: 'manager',
    subcontractorId: null,
    counts: {
      openTasks: 0,
      expiringQualifications: 0,
      compliant: 0,
      expiring: 0,
      expired: 0,
      missing: 0,
      cleared: 0,
    },
    ...overrides,
  };
}

export function buildPickedFile(overrides: Partial<PickedFile> = {}): PickedFile {
  return {
    uri: 'file:///picked',
    fileName: 'photo.jpg',
    mimeType: 'image/jpeg',
    sizeBytes: 2048,
    ...overrides,
  };
}
