import type { CreateDocument } from '@toeboard/contracts';
import type { Demo } from './demo';

interface DemoDocument {
  portal: keyof Demo['portals'];
  uploader: keyof Demo['users'];
  ageDays: number;
  fields: CreateDocument;
  /** The text of each page of the PDF. A page's first line is its heading. */
  pages: string[];
}

export function buildLiftPlanPages(radiusMetres: number): string[] {
  return [
    `Lift plan: bay 4 girders\nCrane: 220 t all-terrain, main boom 44 m.\nLoad: precast girder, 18.4 t with rigging.\nWorking radius: ${radiusMetres} m.\nThe appointed person briefs the crew before each shift.\nStop lifting when the wind is above 38 km/h.`,
    'Ground and outriggers\nExtend every outrigger fully onto 2.4 m steel mats.\nKeep the mats 6 m back from the quay edge.',
    'Exclusion zone\nFence the slewing area and close the east haul road.\nOnly the slinger and the signaller may enter.',
    'Rigging\nUse two 12 t round slings on a spreader beam.\nInspect each sling and shackle before use.',
    'Emergency\nLand the load, sound three blasts and go to muster point B.',
  ];
}

export const DEMO_DOCUMENTS: DemoDocument[] = [
  {
    portal: 'harbor',
    uploader: 'admin',
    ageDays: 96,
    fields: {
      title: 'Site Safety Plan',
      folder: 'Site plans',
      tags: ['induction'],
      audience: 'everyone',
    },
    pages: [
      'Site safety plan\nEveryone attends the induction before starting work.\nWear a helmet, boots, gloves and a high-visibility vest.\nWear a life jacket within 2 m of the water.',
      'Reporting\nReport each injury and near miss to the site supervisor on the same shift.',
    ],
  },
  {
    portal: 'harbor',
    uploader: 'advisor',
    ageDays: 61,
    fields: { title: 'Emergency Response Plan', folder: 'Site plans', audience: 'everyone' },
    pages: [
      'Emergency response\nMuster point A is at the main gate, and B at the north quay.\nThe rescue boat is moored at berth 2.\nA casualty on the deck is lifted out in the crane basket.',
    ],
  },
  {
    portal: 'harbor',
    uploader: 'contact',
    ageDays: 12,
    fields: { title: 'Scaffold Handover: Pier 2', folder: 'Method statements', tags: ['scaffold'] },
    pages: [
      'Handover certificate\nIndependent tied scaffold, four lifts, load class 3.\nGuard rails and toeboards are fitted on every deck.\nInspect every seven days and after high wind.',
    ],
  },
  {
    portal: 'harbor',
    uploader: 'advisor',
    ageDays: 4,
    fields: { title: 'Near Miss Review: Dropped Shackle', folder: 'Lifting', audience: 'internal' },
    pages: [
      'Near miss review\nA shackle pin fell 6 m inside the exclusion zone. Nobody was hurt.\nAll loose rigging is now tethered.',
    ],
  },
  {
    portal: 'harbor',
    uploader: 'member',
    ageDays: 2,
    fields: { title: 'Hot Work Permit: Berth 3', folder: 'Permits', tags: ['welding'] },
    pages: [
      'Hot work permit\nWelding of fender brackets at berth 3.\nClear combustibles within 10 m.\nKeep a fire watch for 60 minutes after the work.',
    ],
  },
  {
    portal: 'harbor',
    uploader: 'manager',
    ageDays: 1,
    fields: { title: 'Traffic Management Plan', folder: 'Site plans', audience: 'everyone' },
    pages: [
      'Traffic management\nDeliveries enter by gate 1 and leave by gate 3.\nNo vehicle reverses without a banksman.\nThe site speed limit is 15 km/h.',
    ],
  },
  {
    portal: 'harbor',
    uploader: 'member',
    ageDays: 0,
    fields: { title: 'Dive Permit: Berth 2', folder: 'Permits', tags: ['diving'] },
    pages: [
      'Dive permit\nInspection of the sheet piles at berth 2.\nNo vessel moves within 50 m while the flag is up.',
    ],
  },
  {
    portal: 'harbor',
    uploader: 'advisor',
    ageDays: 0,
    fields: { title: 'Toolbox Talk: High Winds', folder: 'Briefings', audience: 'everyone' },
    pages: [
      'High winds\nTie down sheets and boards before each break.\nLeave the scaffold when gusts pass 50 km/h.',
    ],
  },
  {
    portal: 'depot',
    uploader: 'manager',
    ageDays: 33,
    fields: { title: 'Track Isolation Procedure', folder: 'Procedures', audience: 'everyone' },
    pages: [
      'Track isolation\nIsolate, lock and test the overhead line before work within 3 m of it.',
    ],
  },
  {
    portal: 'audit',
    uploader: 'advisor',
    ageDays: 48,
    fields: { title: 'Audit Procedure', folder: 'Procedures' },
    pages: [
      'Audit procedure\nAudit each site every quarter.\nClose major findings within 14 days.',
    ],
  },
];
