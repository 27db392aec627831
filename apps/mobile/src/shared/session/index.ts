export { createSession } from './session';
export { useMe, useOrganization, usePublicApi, useSession } from './use-session';
export { useToday } from './use-today';
