// Each group lists its least privileged person first.
export const MANAGERS = ['manager', 'admin'] as const;
export const STAFF = ['member', ...MANAGERS] as const;
export const PORTAL_USERS = ['contact', 'otherContact', 'client', ...STAFF] as const;
export const OTHER_PORTAL_USERS: Group = ['otherPortalMember', 'admin'];
/** `removed` was a manager of the portal, and still has a session and an open socket. */
export const ORGANIZATION_USERS = [...PORTAL_USERS, 'otherPortalMember', 'removed'] as const;
export const SIGNED_IN = [...ORGANIZATION_USERS, 'otherAdmin'] as const;
export const EVERYONE = ['nobody', ...SIGNED_IN] as const;
/** `otherAdmin` acts in another organization. */
export const ADMINS = ['admin', 'otherAdmin'] as const;

export type Person = (typeof EVERYONE)[number];
export type SignedInPerson = (typeof SIGNED_IN)[number];
export type Group = readonly Person[];
