import { buildUpload, uploadDocument, type UploadedDocument } from '../../support';
import type { Fixture } from '../fixture';
import { MARKER_PREFIX } from '../support/markers';
import { MANAGERS, PORTAL_USERS, SIGNED_IN, STAFF, type Group } from '../support/people';
import { applyScope, repeatRow, targetId, targetPortal, type AccessRow } from './row';

const VERSION_UPLOAD = buildUpload({ name: 'revised.txt', content: 'Revised' });
/** Who may see a document with the audience `portal` and no company. */
const PORTAL_AUDIENCE: Group = ['client', ...STAFF];

function createMemberDocument({ users, portal }: Fixture) {
  return uploadDocument(users.member, portal);
}

function createManagerDocument({ users, portal }: Fixture) {
  return uploadDocument(users.manager, portal, { audience: 'everyone' });
}

function createContactDocument({ users, portal }: Fixture) {
  return uploadDocument(users.contact, portal);
}

async function createDeletedDocument(fixture: Fixture) {
  const document = await createMemberDocument(fixture);
  await fixture.users.member.delete(`/documents/${document.id}`);
  return document;
}

/** The rows of the routes that are open to all who can see a document. */
function buildReaderRows(
  variant: string,
  allowed: Group,
  getDocument: (fixture: Fixture) => UploadedDocument,
): AccessRow[] {
  return [
    ...repeatRow(
      [
        'GET /documents/:id',
        'GET /documents/:id/versions',
        'GET /documents/:id/comments',
        'GET /documents/:id/mentionable',
      ],
      {
        variant,
        allowed,
        buildRequest: targetId(getDocument),
      },
    ),
    {
      route: 'GET /files/:fileKey',
      variant,
      allowed,
      buildRequest: (fixture) => ({
        params: { fileKey: getDocument(fixture).latestVersion.fileKey },
      }),
    },
    {
      route: 'POST /documents/:id/comments',
      variant,
      allowed,
      buildRequest: (fixture) => ({
        params: { id: getDocument(fixture).id },
        body: { body: 'Noted', mentions: [fixture.users.member.id] },
      }),
    },
  ];
}

const MODULE_ROWS = applyScope('documents', [
  ...buildReaderRows('internal document', STAFF, ({ internalDocument }) => internalDocument),
  ...buildReaderRows('company document', ['contact', ...STAFF], ({ company }) => company.document),
  ...buildReaderRows(
    'portal document',
    ['otherContact', ...PORTAL_AUDIENCE],
    ({ portalDocument }) => portalDocument,
  ),
  ...buildReaderRows('document for everyone', PORTAL_USERS, ({ siteDocument }) => siteDocument),
  {
    route: 'GET /files/:fileKey',
    variant: "another company's document",
    allowed: ['otherContact', ...STAFF],
    buildRequest: ({ otherCompany }) => ({
      params: { fileKey: otherCompany.document.latestVersion.fileKey },
    }),
  },
  {
    route: 'GET /files/:fileKey',
    variant: 'uploaded by the removed manager',
    allowed: STAFF,
    buildRequest: ({ formerManager }) => ({
      params: { fileKey: formerManager.document.latestVersion.fileKey },
    }),
  },
  ...repeatRow(['GET /portals/:id/documents', 'GET /portals/:id/document-folders'], {
    allowed: PORTAL_USERS,
    buildRequest: targetPortal,
  }),
  {
    route: 'GET /portals/:id/documents',
    variant: 'search by company',
    allowed: PORTAL_USERS,
    buildRequest: ({ portal, otherSubcontractor }) => ({
      params: { id: portal.id },
      query: { q: MARKER_PREFIX, subcontractorId: otherSubcontractor.id },
    }),
  },
  {
    route: 'POST /portals/:id/documents',
    variant: 'for a company',
    allowed: ['contact', ...STAFF],
    forbidden: PORTAL_USERS,
    buildRequest: ({ portal, subcontractor }) => ({
      params: { id: portal.id },
      body: { title: 'Method statement', subcontractorId: subcontractor.id, isEvidence: false },
    }),
  },
  {
    route: 'POST /portals/:id/documents',
    variant: 'for everyone',
    allowed: STAFF,
    forbidden: PORTAL_USERS,
    buildRequest: ({ portal, subcontractor }) => ({
      params: { id: portal.id },
      body: {
        title: 'Site plan',
        audience: 'everyone',
        subcontractorId: subcontractor.id,
        isEvidence: false,
      },
    }),
  },
  {
    route: 'PATCH /documents/:id',
    variant: "a member's",
    allowed: STAFF,
    forbidden: PORTAL_AUDIENCE,
    buildRequest: async (fixture) => ({
      params: { id: (await createMemberDocument(fixture)).id },
      body: { subcontractorId: fixture.subcontractor.id },
    }),
  },
  {
    route: 'PATCH /documents/:id',
    variant: "widening a contact's",
    allowed: MANAGERS,
    forbidden: ['contact', ...STAFF],
    buildRequest: targetId(createContactDocument, { audience: 'everyone' }),
  },
  {
    route: 'DELETE /documents/:id',
    variant: "a member's",
    allowed: STAFF,
    forbidden: PORTAL_AUDIENCE,
    buildRequest: targetId(createMemberDocument),
  },
  {
    route: 'DELETE /documents/:id',
    variant: "a contact's",
    allowed: MANAGERS,
    forbidden: ['contact', ...STAFF],
    buildRequest: targetId(createContactDocument),
  },
  {
    route: 'POST /documents/:id/versions',
    variant: "a manager's",
    allowed: STAFF,
    forbidden: PORTAL_USERS,
    buildRequest: targetId(createManagerDocument, VERSION_UPLOAD),
  },
  {
    route: 'POST /documents/:id/versions',
    variant: "a contact's",
    allowed: ['contact', ...STAFF],
    buildRequest: targetId(createContactDocument, VERSION_UPLOAD),
  },
  {
    route: 'GET /portals/:id/bin',
    allowed: MANAGERS,
    forbidden: PORTAL_USERS,
    buildRequest: targetPortal,
  },
  {
    route: 'POST /documents/:id/restore',
    allowed: MANAGERS,
    buildRequest: targetId(createDeletedDocument),
  },
  ...repeatRow(['GET /documents/:id/read-request', 'POST /documents/:id/read-request/reminders'], {
    allowed: MANAGERS,
    forbidden: STAFF,
    buildRequest: targetId(({ internalDocument }) => internalDocument),
  }),
  {
    route: 'PUT /documents/:id/read-request',
    allowed: MANAGERS,
    forbidden: STAFF,
    buildRequest: ({ internalDocument, users, team }) => ({
      params: { id: internalDocument.id },
      body: { userIds: [users.member.id], teamIds: [team.id] },
    }),
  },
  {
    route: 'POST /documents/:id/confirmations',
    allowed: ['contact', ...STAFF],
    buildRequest: targetId(({ company }) => company.document, { version: 1 }),
  },
]);

export const DOCUMENT_ROWS: AccessRow[] = [
  ...MODULE_ROWS,
  { route: 'GET /me/documents-to-read', allowed: SIGNED_IN },
];
