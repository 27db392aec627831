import type { Import } from '@toeboard/contracts';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useWrite } from '../../../shared/api';
import { Chip, ChipRow, useActionSheet, usePrompt } from '../../../shared/ui';
import { selectSheet } from '../services/import-api';

const rowNumberSchema = z.string().regex(/^\d{1,7}$/, 'Enter a row number');

/** Changes which file, sheet and header row the columns come from. */
export function SheetToolbar({ draft }: { draft: Import }): ReactNode {
  const { id: importId, portalId, sheetNames, sheetIndex, headerRow } = draft;
  const navigation = useAppNavigation();
  const showActions = useActionSheet();
  const prompt = usePrompt();
  const selection = useWrite(selectSheet, ['import']);

  const chooseSheet = (): unknown =>
    showActions({
      title: 'Which sheet?',
      actions: sheetNames.map((label, index) => ({
        label,
        selected: index === sheetIndex,
        onPress: () => selection.mutateAsync({ importId, sheetIndex: index }),
      })),
    });

  const chooseHeaderRow = (): unknown =>
    prompt({
      title: 'Which row has the headings?',
      message: 'The rows above it are left out. Enter 0 if the sheet has no headings.',
      label: 'Row number',
      confirmLabel: 'Use this row',
      kind: 'integer',
      schema: rowNumberSchema,
      initialValue: String(headerRow),
      onSubmit: (text) => selection.mutateAsync({ importId, sheetIndex, headerRow: Number(text) }),
    });

  return (
    <ChipRow>
      {sheetNames.length > 1 && (
        <Chip
          selected
          label={`Sheet: ${sheetNames[sheetIndex]}`}
          endIcon="chevron-down"
          disabled={selection.isPending}
          onPress={chooseSheet}
        />
      )}
      <Chip
        label={headerRow === 0 ? 'No headings' : `Headings on row ${headerRow}`}
        endIcon="chevron-down"
        onPress={chooseHeaderRow}
      />
      <Chip
        icon="file-text"
        label="Another file"
        onPress={() => navigation.replace('Import', { portalId })}
      />
    </ChipRow>
  );
}
