import { FILE_TYPES, type Roster, type RosterCompany, type Worker } from '@toeboard/contracts';
import { getRosterRequirements } from '@toeboard/shared';

/** A worker from the server, or from the gate roster, which has no `cardChangedAt`. */
export type LocalWorker = Omit<Worker, 'companyId' | 'cardChangedAt'> & { cardChangedAt?: string };

export function convertRosterWorkers(
  portalId: string,
  types: Roster['types'],
  { subcontractorId, name: companyName, workers }: RosterCompany,
): LocalWorker[] {
  return workers.map((worker) => {
    const { id, name, trade, cardId, removedAt, photoKey } = worker;
    // The server stores every worker photo as a JPEG. The roster omits its size.
    const photo = photoKey
      ? { fileKey: photoKey, fileName: `${name}.jpg`, mimeType: FILE_TYPES.jpg, sizeBytes: 0 }
      : null;
    const requirements = getRosterRequirements(worker, types);
    return {
      id,
      portalId,
      subcontractorId,
      companyName,
      name,
      trade,
      photo,
      cardId,
      removedAt,
      requirements,
    };
  });
}
