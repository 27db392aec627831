import { LIMITS } from '@toeboard/contracts';
import { can, formatNumber } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { usePortal } from '../../../shared/api';
import type { PickedFile } from '../../../shared/device';
import type { ScreenProps } from '../../../shared/feature';
import { formatFileSize, usePickFiles } from '../../../shared/files';
import {
  Card,
  EmptyState,
  ErrorNotice,
  getErrorMessage,
  NotAllowedScreen,
  ProgressBar,
  Row,
  RowGroup,
  Screen,
  Section,
} from '../../../shared/ui';
import { useUploadSpreadsheet } from '../hooks/useUploadSpreadsheet';

const TITLE = 'Import a spreadsheet';
// .xls is offered so that the server can explain how to convert it.
const EXTENSIONS = ['xlsx', 'csv', 'tsv', 'txt', 'xls'] as const;

export function ChooseFileScreen({ route, navigation }: ScreenProps<'Import'>): ReactNode {
  const { portalId } = route.params;
  const portal = usePortal(portalId);
  const pickFiles = usePickFiles();
  const { upload, progress } = useUploadSpreadsheet(portalId);

  const uploadFile = (file: PickedFile): void =>
    upload.mutate(file, {
      onSuccess: ({ id }) => navigation.replace('ImportDetail', { portalId, importId: id }),
    });

  const chooseFile = async (): Promise<void> => {
    const [file] = await pickFiles({ extensions: EXTENSIONS, maxBytes: LIMITS.importBytes });
    if (file) uploadFile(file);
  };

  if (portal.data && !can(portal.data, 'import.run')) return <NotAllowedScreen title={TITLE} />;

  return (
    <Screen needsConnection scroll title={TITLE} subtitle={portal.data?.name}>
      {upload.isError && (
        <ErrorNotice
          message={getErrorMessage(upload.error)}
          onRetry={() => uploadFile(upload.variables)}
        />
      )}
      {upload.isPending ? (
        <Card>
          <EmptyState
            icon="file-text"
            tone="accent"
            title={progress < 1 ? 'Uploading…' : 'Reading the file…'}
            message={upload.variables.fileName}
          />
          <ProgressBar label="Upload progress" value={progress} />
        </Card>
      ) : (
        <Card flush>
          <EmptyState
            icon="file-text"
            tone="accent"
            title="Bring your register as it is"
            message={`Excel, CSV or TSV, up to ${formatFileSize(LIMITS.importBytes)} and ${formatNumber(LIMITS.importRows)} rows. Nothing is saved until you have seen a preview.`}
            action={{ label: 'Choose a file', icon: 'upload', onPress: chooseFile }}
          />
        </Card>
      )}
      <Section title="Layouts that work">
        <RowGroup>
          <Row
            icon="columns"
            title="A column per certificate"
            subtitle="Each holds an expiry date, or is a From and To pair"
          />
          <Row
            icon="list"
            title="A row per certificate"
            subtitle="With the company, the type and the expiry date"
          />
          <Row
            icon="briefcase"
            title="Just a list of companies"
            subtitle="With trades, contacts and your custom fields"
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}
