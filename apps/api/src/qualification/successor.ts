import { sql, type SQL } from 'drizzle-orm';
import { qualifications } from '../database/schema';

/** Whether a record of the same holder and type, aliased as `successor`, satisfies `condition`. */
export function matchHasSuccessor(condition: SQL): SQL<boolean> {
  const { companyId, workerId, typeId } = qualifications;
  const candidates = sql`
    select 1 from ${qualifications} as successor
    where successor.company_id = ${companyId} and successor.type_id = ${typeId} and ${condition}`;
  // `is not distinct from` cannot use an index, so it would read the records of all the company's workers.
  return sql`(case when ${workerId} is null
    then exists (${candidates} and successor.worker_id is null)
    else exists (${candidates} and successor.worker_id = ${workerId}) end)`;
}
