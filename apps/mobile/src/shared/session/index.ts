export { createSession } from './session';
export { useMe, useOrganization, usePublicApi, useSession } from './useSession';
export { useToday } from './useToday';
