import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Button, Labelled, useField, type FieldProps } from '../../ui';
import type { Attachment } from '../file-metadata';
import { FileCard } from '../viewing/FileCard';
import { usePickFiles } from './usePickFiles';
import type { FileConstraints } from './validate-file';

/** A form field whose value is one `Attachment`, or null. It uploads nothing by itself. */
export function FileField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...constraints
}: FieldProps<Values, Output> & FileConstraints): ReactNode {
  const { value, error, onChange } = useField<Attachment, Values, Output>(control, name);
  const pickFiles = usePickFiles();
  const buttonLabel = constraints.photosOnly ? 'Add photo' : 'Add file';

  async function pickFile(): Promise<void> {
    const [file] = await pickFiles({ ...constraints, title: label });
    if (file) onChange(file);
  }

  return (
    <Labelled label={label} hint={hint} error={error}>
      {value ? (
        <FileCard file={value} onRemove={() => onChange(null)} />
      ) : (
        <Button
          variant="secondary"
          icon={constraints.photosOnly ? 'camera' : 'paperclip'}
          label={buttonLabel}
          aria-label={`${label}: ${buttonLabel}`}
          onPress={() => void pickFile()}
        />
      )}
    </Labelled>
  );
}
