import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { usePagedList } from '../../../shared/api';
import { PickerField, type FieldProps, type Option } from '../../../shared/ui';
import { defineDocumentPages, hasFile } from '../services/document-reads';

interface DocumentPickerFieldProps<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output
> {
  portalId: string;
  /** Names the starting value, which may be beyond the first page. */
  initialOptions?: readonly Option[];
}

/** Picks one document of a portal. The value is its id, or null. */
export function DocumentPickerField<Values extends FieldValues, Output>({
  portalId,
  ...field
}: DocumentPickerFieldProps<Values, Output>): ReactNode {
  const [q, setQ] = useState('');
  const documents = usePagedList(defineDocumentPages(portalId, { q }), { keepPrevious: true });
  const options = documents.items.filter(hasFile).map(({ id, title, folder }): Option => ({
    value: id,
    label: title,
    detail: folder || undefined,
    icon: 'file-text',
  }));

  return (
    <PickerField
      {...field}
      clearable
      options={options}
      query={documents}
      onSearch={setQ}
      emptyMessage="Upload a document to this portal first."
    />
  );
}
