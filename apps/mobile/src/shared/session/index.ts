export { createSession } from './session';
export {
  useMe,
  useOrganization,
  usePublicApi,
  useSession,
  type SessionStatus,
} from './use-session';
export { useToday } from './use-today';
