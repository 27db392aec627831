import type { MemoryServer } from '../server/memory-server';

export function addAuthRoutes(server: MemoryServer) {
  const createSession = () => ({ token: server.createSession() });
  server.addRoute('POST /auth/request', () => undefined, { isPublic: true });
  server.addRoute('POST /auth/verify', createSession, { isPublic: true });
  server.addRoute('POST /auth/verify-link', createSession, { isPublic: true });
}
