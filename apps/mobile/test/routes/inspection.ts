import type { ChecklistItem, Template } from '@toeboard/contracts';
import { generateId } from '../factories';
import type { MemoryServer } from '../server/memory-server';
import { paginateRows } from '../server/responses';

function buildItem(label: string, overrides: Partial<ChecklistItem> = {}): ChecklistItem {
  return {
    key: label.toLowerCase(),
    label,
    kind: 'check',
    required: true,
    options: [],
    ...overrides,
  };
}

/** Serves one template, and acknowledges inspections, actions and hazard reports without listing them. */
export function addInspectionRoutes(server: MemoryServer) {
  const items = [
    buildItem('Toeboards'),
    buildItem('Ladders'),
    buildItem('Crew', { kind: 'number', required: false }),
  ];
  const template: Template = {
    id: generateId(),
    version: 1,
    name: 'Scaffold',
    sections: [{ title: 'Platforms', items }],
  };

  server.addRoute('GET /inspection-templates', ({ query }) => paginateRows([template], query));
  for (const list of ['inspections', 'corrective-actions', 'hazards']) {
    server.addRoute(`GET /portals/:id/${list}`, ({ query }) => paginateRows([], query));
  }
  server.addRoute('POST /portals/:id/inspections', ({ body }) => body);
  server.addRoute('POST /inspections/:id/actions', ({ body }) => body);
  server.addRoute('POST /portals/:id/hazards', ({ body }) => body);
  return { template };
}
