import { searchKey } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useRead } from '../../../shared/api';
import { Chip, ChipRow, Stack, TextField, type Form } from '../../../shared/ui';
import type { DocumentFormOutput, DocumentFormValues } from '../services/document-form';
import { defineFolderList } from '../services/document-reads';

const MAX_SUGGESTIONS = 12;

interface FolderFieldProps {
  form: Form<DocumentFormValues, DocumentFormOutput>;
  portalId: string;
}

/** A folder's name, with the portal's matching folders as suggestions. A new name creates a folder. */
export function FolderField({ form, portalId }: FolderFieldProps): ReactNode {
  const typedName = useWatch({ control: form.control, name: 'folder' });
  const folders = useRead(defineFolderList(portalId)).data ?? [];
  const isExistingFolder = folders.some(({ name }) => name === typedName);
  const suggestions = folders
    .filter(({ name }) => isExistingFolder || searchKey(name).includes(searchKey(typedName)))
    .slice(0, MAX_SUGGESTIONS);

  return (
    <Stack gap="sm">
      <TextField control={form.control} name="folder" label="Folder" placeholder="No folder" />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map(({ name }) => (
            <Chip
              key={name}
              icon="folder"
              label={name}
              selected={name === typedName}
              onPress={() => form.setValue('folder', name, { shouldDirty: true })}
            />
          ))}
        </ChipRow>
      )}
    </Stack>
  );
}
