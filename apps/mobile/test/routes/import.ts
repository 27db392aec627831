import type { Import, ImportColumn, ImportPreview, Portal } from '@toeboard/contracts';
import { generateId } from '../factories';
import type { MemoryServer } from '../server/memory-server';

function buildColumn(
  fields: Pick<ImportColumn, 'index' | 'header' | 'field' | 'typeName'>,
): ImportColumn {
  return { samples: [], isMostlyDates: false, dateOrders: [], ambiguousDate: null, ...fields };
}

/** Serves one draft of a two-sheet workbook. A commit leaves it running. */
export function addImportRoutes(server: MemoryServer, portal: Portal) {
  const preview: ImportPreview = {
    created: 1,
    updated: 0,
    unchanged: 0,
    known: 0,
    rowsSkipped: 0,
    workersCreated: 0,
    recordsCreated: 1,
    recordsRevoked: 0,
    newTypes: [{ name: 'GL', companyCount: 1 }],
    problemCount: 0,
    problems: [],
    companies: [{ row: 2, name: 'Apex Scaffold', outcome: 'new', changes: [] }],
  };
  const draft: Import = {
    ...preview,
    id: generateId(),
    portalId: portal.id,
    fileName: 'register.xlsx',
    state: 'draft',
    progress: 0,
    failureReason: null,
    sheetNames: ['Current', 'Former'],
    sheetIndex: 0,
    headerRow: 1,
    rowCount: 1,
    needsDateOrder: false,
    columns: [
      buildColumn({ index: 0, header: 'Name', field: 'companyName' }),
      buildColumn({ index: 1, header: 'Trading as', field: null }),
      buildColumn({ index: 2, header: 'GL From', field: 'issuedOn' }),
      buildColumn({ index: 3, header: 'GL To', field: 'expiresOn', typeName: 'GL' }),
    ],
  };

  server.addRoute('POST /portals/:id/imports', () => draft);
  server.addRoute('GET /imports/:id', () => draft);
  server.addRoute('PATCH /imports/:id', ({ body }) => Object.assign(draft, body));
  server.addRoute('POST /imports/:id/preview', () => preview);
  server.addRoute('POST /imports/:id/commit', () => Object.assign(draft, { state: 'running' }));
  return { draft, preview };
}
