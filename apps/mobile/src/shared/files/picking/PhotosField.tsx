import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Labelled, useField, type FieldProps } from '../../ui';
import type { Attachment } from '../file-metadata';
import { PhotoStrip } from './PhotoStrip';

/** A form field whose value is an `Attachment[]`. It uploads nothing by itself. */
export function PhotosField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  maxCount,
}: FieldProps<Values, Output> & { maxCount?: number }): ReactNode {
  const { value, error, onChange } = useField<Attachment[], Values, Output>(control, name);
  const photos = value ?? [];
  return (
    <Labelled label={label} hint={hint} error={error}>
      <PhotoStrip
        photos={photos}
        maxCount={maxCount}
        onAdd={(added) => onChange([...photos, ...added])}
        onRemove={(removed) => onChange(photos.filter((photo) => photo !== removed))}
      />
    </Labelled>
  );
}
