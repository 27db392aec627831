import { useState, type ReactNode } from 'react';
import { useDevice, type PickSource } from '../../device';
import { Notice, Row, RowGroup, Sheet, Spinner, type IconName, type SheetControl } from '../../ui';
import { pickFiles, type PickFilesOptions, type PickResult } from './pick-files';

interface SourceOption {
  source: PickSource;
  label: string;
  icon: IconName;
  /** The name of the permission in the system settings. */
  permissionName: string;
}

const SOURCE_OPTIONS: readonly SourceOption[] = [
  { source: 'camera', label: 'Take a photo', icon: 'camera', permissionName: 'Camera' },
  { source: 'photos', label: 'Choose from photos', icon: 'image', permissionName: 'Photos' },
  { source: 'files', label: 'Choose a file', icon: 'folder', permissionName: 'Files' },
];

interface PickSourceSheetProps {
  sheet: SheetControl;
  options: PickFilesOptions;
  onPick(result: PickResult): void;
}

/**
 * Stays open under the system picker: Safari opens a picker only during the tap's event, and a
 * denied permission or an invalid file leaves the other sources one tap away.
 */
export function PickSourceSheet({ sheet, options, onPick }: PickSourceSheetProps): ReactNode {
  const { pickers } = useDevice();
  const [isPicking, setIsPicking] = useState(false);
  const [failure, setFailure] = useState<PickResult & SourceOption>();
  const { title = options.photosOnly ? 'Add a photo' : 'Add a file' } = options;
  const { openSettings } = pickers;

  async function pickFrom(option: SourceOption): Promise<void> {
    setIsPicking(true);
    setFailure(undefined);
    const result = await pickFiles(pickers, option.source, options);
    setIsPicking(false);
    if (result.validFiles.length > 0) onPick(result);
    else setFailure({ ...result, ...option });
  }

  return (
    <Sheet {...sheet} title={title}>
      {isPicking && <Spinner label="Preparing" />}
      {failure?.isDenied && (
        <Notice
          tone="warning"
          title={`${failure.permissionName} access is off`}
          message={`Open Settings, choose Toeboard and allow ${failure.permissionName}. You can still choose a file.`}
          action={openSettings && { label: 'Settings', onPress: () => void openSettings() }}
        />
      )}
      {failure?.errorMessage ? <Notice tone="danger" message={failure.errorMessage} /> : null}
      <RowGroup>
        {SOURCE_OPTIONS.map((option) => (
          <Row
            key={option.source}
            icon={option.icon}
            title={option.label}
            disabled={isPicking}
            onPress={() => void pickFrom(option)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
