import type { StoredFile } from '@toeboard/contracts';
import { getTableColumns, sql } from 'drizzle-orm';
import { files, messages, users } from '../database/schema';
import { selectScalar } from '../database/sql';

const { searchText: _, ...publicColumns } = getTableColumns(messages);

/** Selects a `Message` from `messages`. It needs no join, so it also works in RETURNING. */
export const messageColumns = {
  ...publicColumns,
  authorName: selectScalar<string>(
    sql`select ${users.displayName} from ${users} where ${users.id} = ${messages.authorId}`,
  ),
  attachment: selectScalar<StoredFile | null>(sql`
    select json_build_object(
      'fileKey', ${files.fileKey}, 'fileName', ${files.fileName},
      'mimeType', ${files.mimeType}, 'sizeBytes', ${files.sizeBytes})
    from ${files} where ${files.fileKey} = ${messages.attachmentKey}`),
};
