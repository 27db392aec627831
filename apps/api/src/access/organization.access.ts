import type { Settings } from '../settings/settings';

export function canCreateOrganization(settings: Settings, email: string): boolean {
  const domain = email.slice(email.lastIndexOf('@'));
  return settings.ORGANIZATION_CREATORS.some((entry) => ['*', email, domain].includes(entry));
}
