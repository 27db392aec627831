import type { Import, ImportMapping, ImportPreview } from '@toeboard/contracts';
import { counted } from '@toeboard/shared';
import { useState, type ReactNode } from 'react';
import { BackInterceptor } from '../../../navigation/BackInterceptor';
import { useWrite } from '../../../shared/api';
import { Notice, Screen, StatRow } from '../../../shared/ui';
import { commitImport } from '../services/import-api';
import { listPreviewItems, listSummaryStats, selectInitialFilter } from '../services/preview-items';
import { NewTypesRow } from './NewTypesRow';
import { PreviewList } from './PreviewList';
import { StepFooter } from './StepFooter';

interface PreviewStepProps {
  draft: Import;
  mapping: ImportMapping;
  preview: ImportPreview;
  onOptionalTypesChange(typeNames: string[]): void;
  onBack(): void;
}

export function PreviewStep({
  draft,
  mapping,
  preview,
  onOptionalTypesChange,
  onBack,
}: PreviewStepProps): ReactNode {
  const [filter, setFilter] = useState(selectInitialFilter(preview));
  const commit = useWrite(commitImport, ['import']);

  const { created, updated, known, recordsCreated, recordsRevoked, newTypes } = preview;
  const companyCount = created + updated;
  const stats = listSummaryStats(preview).map((stat) => ({
    ...stat,
    selected: stat.filter === filter,
    onPress: () => setFilter(stat.filter),
  }));

  const header = (
    <>
      <StatRow stats={stats} />
      {known > 0 && (
        <Notice
          title={`${counted(known, 'company is', 'companies are')} already known`}
          message="The file’s details and records will apply on every portal that a known company is on. If yours is a different one, rename it in the file."
        />
      )}
      {recordsRevoked > 0 && (
        <Notice
          tone="warning"
          message={`${counted(recordsRevoked, 'approved record')} will be revoked, as the file’s standing says.`}
        />
      )}
      {newTypes.length > 0 && (
        <NewTypesRow
          types={newTypes}
          optionalNames={mapping.optionalTypeNames ?? []}
          onChange={onOptionalTypesChange}
        />
      )}
    </>
  );

  return (
    <Screen
      needsConnection
      title="Preview"
      subtitle={draft.fileName}
      footer={
        <StepFooter
          draft={draft}
          label={
            companyCount > 0
              ? `Import ${counted(companyCount, 'company', 'companies')}`
              : 'Nothing to import'
          }
          hint={
            recordsCreated > 0
              ? `${counted(recordsCreated, 'record')} will arrive approved by you, unless the file gives another standing.`
              : undefined
          }
          request={commit}
          disabled={companyCount === 0}
          onPress={() =>
            commit.mutate({ importId: draft.id, ...mapping, confirmed: { known, recordsRevoked } })
          }
        />
      }
    >
      <BackInterceptor isActive onBack={onBack} />
      <PreviewList
        header={header}
        items={listPreviewItems(preview, filter)}
        totalCount={stats.find(({ selected }) => selected)?.value ?? 0}
        empty={{
          icon: 'inbox',
          title: 'None in this file',
          message: 'Choose another figure above.',
        }}
      />
    </Screen>
  );
}
