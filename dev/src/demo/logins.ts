export interface DemoLogin {
  email: string;
  displayName: string;
  roleLabel: string;
  description: string;
}

export const DEMO_LOGINS = {
  admin: {
    email: 'safety.lead@northline.example',
    displayName: 'Safety Lead',
    roleLabel: 'Admin',
    description: 'Builds portals, sets requirements and sees everything.',
  },
  manager: {
    email: 'project.manager@northline.example',
    displayName: 'Project Manager',
    roleLabel: 'Portal manager',
    description: 'Runs Harbor Expansion: companies, approvals, documents and tasks.',
  },
  member: {
    email: 'site.supervisor@northline.example',
    displayName: 'Site Supervisor',
    roleLabel: 'Internal member',
    description: 'Works tasks, inspects the site and checks people at the gate.',
  },
  client: {
    email: 'client.representative@harborport.example',
    displayName: 'Client Representative',
    roleLabel: 'Client guest',
    description: 'Sees one portal, its shared documents and its shared channels.',
  },
  contact: {
    email: 'office@apexscaffold.example',
    displayName: 'Apex Office',
    roleLabel: 'Subcontractor contact',
    description: "Sees and renews only Apex Scaffold's records.",
  },
} satisfies Record<string, DemoLogin>;
