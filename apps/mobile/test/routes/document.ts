import {
  confirmReadSchema,
  createDocumentSchema,
  updateDocumentSchema,
  type Document,
  type StoredFile,
} from '@toeboard/contracts';
import { generateId } from '../factories';
import type { MemoryServer } from '../server/memory-server';
import { paginateRows, requireRow } from '../server/responses';

function buildPdfFile(): StoredFile {
  return {
    fileKey: generateId(),
    fileName: 'plan.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 2048,
  };
}

/** Serves documents and their versions. Tests change them through the returned functions. */
export function addDocumentRoutes(server: MemoryServer) {
  const documents: Document[] = [];
  const getDocument = (documentId?: string) =>
    requireRow(documents.find(({ id }) => id === documentId));

  function createDocument(portalId: string, fields: Partial<Document>) {
    const document: Document = {
      id: generateId(),
      portalId,
      title: 'Crane Lift Plan',
      folder: '',
      tags: [],
      subcontractorId: null,
      companyName: null,
      audience: 'portal',
      isEvidence: false,
      currentVersion: 0,
      latestVersion: null,
      readState: null,
      createdBy: server.me.id,
      updatedAt: new Date().toISOString(),
      deletedAt: null,
      ...fields,
    };
    documents.push(document);
    return document;
  }

  function addVersion(document: Document, file = buildPdfFile()) {
    server.files.push(file);
    document.updatedAt = new Date().toISOString();
    document.latestVersion = {
      ...file,
      docId: document.id,
      version: ++document.currentVersion,
      sha256: '',
      thumbnailKey: null,
      uploadedBy: server.me.id,
      uploadedAt: document.updatedAt,
    };
    return document.latestVersion;
  }

  function addDocument(portalId: string, fields: Partial<Document> = {}) {
    const document = createDocument(portalId, fields);
    addVersion(document);
    return document;
  }

  server.addRoute('GET /portals/:id/documents', ({ query }) => paginateRows(documents, query));
  server.addRoute('GET /portals/:id/document-folders', ({ query }) => paginateRows([], query));
  server.addRoute('POST /portals/:id/documents', ({ params, body }) =>
    createDocument(String(params.id), createDocumentSchema.parse(body)),
  );
  server.addRoute('GET /documents/:id', ({ params }) => getDocument(params.id));
  server.addRoute('PATCH /documents/:id', ({ params, body }) =>
    Object.assign(getDocument(params.id), updateDocumentSchema.parse(body)),
  );
  server.addRoute('POST /documents/:id/versions', ({ params, file }) =>
    addVersion(getDocument(params.id), requireRow(file)),
  );
  server.addRoute('POST /documents/:id/confirmations', ({ params, body }) => {
    const document = getDocument(params.id);
    if (confirmReadSchema.parse(body).version === document.currentVersion) {
      document.readState = 'confirmed';
    }
    return document;
  });
  server.addRoute('GET /me/documents-to-read', ({ query }) => {
    const requested = documents.filter(({ readState }) => readState === 'requested');
    return paginateRows(requested, query);
  });

  return { documents, addDocument, addVersion };
}
