import type { Demo } from './demo';

export interface DemoType {
  name: string;
  numberPrefix: string;
  issuer: string;
  /** The trades that require it. Omitted means all. */
  trades?: string[];
  warnDays?: number;
}

export const LIABILITY = 'Liability insurance';
export const COMPENSATION = "Workers' compensation";
export const HEIGHTS = 'Working at Heights';
export const LICENCE = 'Trade licence';
const ASBESTOS = 'Asbestos licence';

export const DEMO_TYPES: DemoType[] = [
  { name: LIABILITY, numberPrefix: 'GL', issuer: 'Example Mutual Insurance' },
  { name: COMPENSATION, numberPrefix: 'WC', issuer: 'Example Compensation Fund' },
  {
    name: HEIGHTS,
    numberPrefix: 'WH',
    issuer: 'Example Safety Council',
    trades: ['Scaffolding', 'Roofing', 'Steel erection', 'Lifting', 'Glazing'],
  },
  {
    name: LICENCE,
    numberPrefix: 'TL',
    issuer: 'Example Licensing Board',
    trades: ['Electrical', 'HVAC', 'Plumbing', 'Lifting'],
    warnDays: 60,
  },
  { name: ASBESTOS, numberPrefix: 'AS', issuer: 'Example Licensing Board', trades: ['Demolition'] },
];

export type DemoCompany = [
  name: string,
  trade: string,
  portals: (keyof Demo['portals'])[],
  /** Days until expiry by type name, or null for no record. Any other required type is valid for months. */
  expiryOffsets?: Record<string, number | null>,
];

export const DEMO_COMPANIES: DemoCompany[] = [
  ['Apex Scaffold', 'Scaffolding', ['harbor', 'depot'], { [HEIGHTS]: 10 }],
  ['Brightwater Civil', 'Groundworks', ['harbor'], { [LIABILITY]: null }],
  ['Kestrel Electrical', 'Electrical', ['harbor', 'depot'], { [LICENCE]: -3 }],
  ['Orchard Demolition', 'Demolition', ['harbor'], { [ASBESTOS]: -9 }],
  ['Delta Cranes', 'Lifting', ['harbor', 'depot', 'audit']],
  ['Fenwick Roofing', 'Roofing', ['harbor'], { [LIABILITY]: 22 }],
  ['Granite Formwork', 'Concrete', ['harbor', 'audit']],
  ['Halden Mechanical', 'HVAC', ['harbor', 'depot']],
  ['Ironside Steel', 'Steel erection', ['harbor', 'audit']],
  ['Tidewall Marine', 'Marine works', ['harbor'], { [COMPENSATION]: 5 }],
  ['Larkfield Glazing', 'Glazing', ['harbor'], { [HEIGHTS]: null }],
  ['Marlow Piling', 'Groundworks', ['harbor', 'audit']],
  ['Northgate Plumbing', 'Plumbing', ['harbor'], { [LICENCE]: 41 }],
  ['Pennant Coatings', 'Painting', ['harbor']],
  ['Quayside Dredging', 'Marine works', ['harbor']],
  ['Redfern Haulage', 'Haulage', ['harbor', 'depot']],
  ['Saltmarsh Diving', 'Marine works', ['harbor']],
  ['Tern Surveying', 'Surveying', ['harbor', 'audit']],
  ['Upton Concrete Pumping', 'Concrete', ['harbor']],
  ['Vantage Access', 'Scaffolding', ['harbor']],
  ['Westmere Drainage', 'Groundworks', ['harbor', 'depot']],
  ['Yarrow Fabrication', 'Steel erection', ['harbor']],
  ['Beacon Power Systems', 'Electrical', ['harbor', 'audit']],
  ['Copperline Controls', 'Electrical', ['harbor']],
  ['Eastway Surfacing', 'Groundworks', ['harbor']],
  ['Juniper Rebar', 'Concrete', ['harbor']],
  ['Alder Trackworks', 'Rail', ['depot']],
  ['Bramble Signalling', 'Rail', ['depot'], { [LIABILITY]: 16 }],
  ['Cinder Ballast Supply', 'Haulage', ['depot']],
  ['Dunlin Cladding', 'Roofing', ['depot'], { [COMPENSATION]: null }],
  ['Elmstead Overhead Lines', 'Electrical', ['depot', 'audit']],
  ['Foxglove Decorating', 'Painting', ['depot'], { [LIABILITY]: -21 }],
  ['Gantry Hoist Services', 'Lifting', ['depot']],
  ['Heron Ventilation', 'HVAC', ['depot']],
  ['Inchcape Rail Welding', 'Rail', ['depot']],
  ['Kiln Lane Concrete', 'Concrete', ['depot']],
  ['Lapwing Ground Testing', 'Surveying', ['audit']],
  ['Moorland Strip-Out', 'Demolition', ['audit']],
  ['Nettle Pipework', 'Plumbing', ['audit']],
  ['Osprey Rope Access', 'Scaffolding', ['audit']],
];
