import type { CreateTemplate, ItemInput, ItemKind } from '@toeboard/contracts';

function buildChecks(...labels: string[]): ItemInput[] {
  return labels.map((label) => ({ label, kind: 'check', required: true, options: [] }));
}

function buildOptionalField(label: string, kind: ItemKind, options: string[] = []): ItemInput {
  return { label, kind, required: false, options };
}

export const STARTER_TEMPLATES: CreateTemplate[] = [
  {
    name: 'Site safety walk',
    sections: [
      {
        title: 'Access and housekeeping',
        items: buildChecks(
          'Walkways and stairs are clear',
          'People and vehicles are kept apart',
          'Materials are stacked so they cannot fall',
        ),
      },
      {
        title: 'Work in progress',
        items: buildChecks(
          'Everyone wears the protection that their job needs',
          'Open edges and holes are guarded',
          'Tools and leads are undamaged',
          'High-risk work has a current permit',
        ),
      },
      {
        title: 'Emergencies',
        items: buildChecks(
          'Escape routes are signed and unblocked',
          'Extinguishers and first aid kits are in place',
        ),
      },
      {
        title: 'Conditions',
        items: [
          buildOptionalField('People on site', 'number'),
          buildOptionalField('Good practice seen', 'text'),
        ],
      },
    ],
  },
  {
    name: 'Scaffold inspection',
    sections: [
      {
        title: 'Structure',
        items: buildChecks(
          'Base plates sit on firm, level ground',
          'Standards are upright and undamaged',
          'Ties and braces match the design',
        ),
      },
      {
        title: 'Platforms',
        items: buildChecks(
          'Platforms are fully boarded',
          'Guardrails and toeboards are on every open side',
          'Ladders are secured and gates close',
          'Loads are within the posted limit',
        ),
      },
      {
        title: 'Handover',
        items: [
          ...buildChecks('The tag shows the latest inspection'),
          { label: 'Safe to use today', kind: 'yes-no', required: true, options: [] },
          buildOptionalField('Next inspection due', 'date'),
        ],
      },
    ],
  },
  {
    name: 'Environmental check',
    sections: [
      {
        title: 'Fuel and chemicals',
        items: buildChecks(
          'Containers are labelled, closed and in a bund',
          'Spill kits are stocked and close to hand',
          'Parked plant shows no leaks',
        ),
      },
      {
        title: 'Water and waste',
        items: buildChecks(
          'Drains are protected from silt and washout',
          'Waste is sorted into covered skips',
        ),
      },
      {
        title: 'Neighbours',
        items: [
          ...buildChecks('Dust and noise stay within the site', 'Public roads are free of mud'),
          buildOptionalField('Weather', 'choice', ['Dry', 'Rain', 'High wind', 'Frost']),
        ],
      },
    ],
  },
];
