import {
  createCommentSchema,
  updateCommentSchema,
  type Comment,
  type PortalMember,
} from '@toeboard/contracts';
import { generateId } from '../factories';
import type { MemoryServer } from '../server/memory-server';
import { paginateRows, requireRow } from '../server/responses';

/** Serves the threads of tasks and documents. Tests push into the returned arrays. */
export function addCommentRoutes(server: MemoryServer) {
  const comments: Comment[] = [];
  const candidates: PortalMember[] = [];

  function resolveMentions(mentions: string[] = []) {
    return {
      mentions,
      mentionedUsers: candidates.filter(({ userId }) => mentions.includes(userId)),
    };
  }

  for (const targetType of ['task', 'document'] as const) {
    server.addRoute(`GET /${targetType}s/:id/mentionable`, ({ query }) =>
      paginateRows(candidates, query),
    );
    server.addRoute(`GET /${targetType}s/:id/comments`, ({ params, query }) =>
      paginateRows(comments.filter(({ targetId }) => targetId === params.id).reverse(), query),
    );
    server.addRoute(`POST /${targetType}s/:id/comments`, ({ params, body, me }) => {
      const input = createCommentSchema.parse(body);
      const comment: Comment = {
        id: input.id ?? generateId(),
        targetType,
        targetId: String(params.id),
        authorId: String(me.id),
        authorName: me.displayName,
        body: input.body,
        ...resolveMentions(input.mentions),
        createdAt: new Date().toISOString(),
        editedAt: null,
      };
      comments.push(comment);
      return comment;
    });
  }

  server.addRoute('PATCH /comments/:id', ({ params, body }) => {
    const input = updateCommentSchema.parse(body);
    return Object.assign(requireRow(comments.find(({ id }) => id === params.id)), {
      body: input.body,
      ...resolveMentions(input.mentions),
      editedAt: new Date().toISOString(),
    });
  });

  return { comments, candidates };
}
