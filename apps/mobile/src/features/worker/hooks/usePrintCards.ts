import {
  FILE_TYPES,
  MAX_CARDS_PER_FILE,
  type CardSheetQuery,
  type Subcontractor,
} from '@toeboard/contracts';
import { useShareFile } from '../../../shared/files';
import { useActionSheet } from '../../../shared/ui';
import type { LocalWorker } from '../services/roster-workers';

interface CardPrinter {
  printWorkerCard(worker: LocalWorker): void;
  printCompanyCards(): void;
  isPrinting: boolean;
}

export function usePrintCards({ id, companyName, workerCount }: Subcontractor): CardPrinter {
  const { shareFile, isSharing } = useShareFile();
  const showActions = useActionSheet();

  function shareSheet(title: string, params: Partial<CardSheetQuery>): void {
    const route = `/subcontractors/${id}/worker-cards`;
    shareFile({ route, params, fileName: `${title}.pdf`, mimeType: FILE_TYPES.pdf });
  }

  function printCompanyCards(): void {
    const title = `Cards for ${companyName}`;
    const totalCount = workerCount ?? 0;
    if (totalCount <= MAX_CARDS_PER_FILE) return shareSheet(title, {});

    const fileCount = Math.ceil(totalCount / MAX_CARDS_PER_FILE);
    const actions = Array.from({ length: fileCount }, (_, fileIndex) => {
      const offset = fileIndex * MAX_CARDS_PER_FILE;
      const range = `${offset + 1} to ${Math.min(offset + MAX_CARDS_PER_FILE, totalCount)}`;
      return {
        label: `Workers ${range}`,
        onPress: (): void => shareSheet(`${title} ${range}`, { offset }),
      };
    });
    void showActions({ title: 'Print cards', subtitle: 'In name order', actions });
  }

  return {
    printWorkerCard: (worker) => shareSheet(`Card for ${worker.name}`, { workerId: worker.id }),
    printCompanyCards,
    isPrinting: isSharing,
  };
}
