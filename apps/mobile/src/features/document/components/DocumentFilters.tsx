import type { Portal } from '@toeboard/contracts';
import { counted } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useRead } from '../../../shared/api';
import {
  Chip,
  FilterBar,
  PickerSheet,
  useDialog,
  type Option,
  type SheetControl,
} from '../../../shared/ui';
import { useSubcontractorPickerSource } from '../../subcontractor/hooks/useSubcontractorPickerSource';
import { defineFolderList } from '../services/document-reads';
import { FolderTiles } from './FolderTiles';

export interface FilterValues {
  q?: string;
  folder?: string;
  company?: Option;
}

interface DocumentFiltersProps {
  portal: Portal;
  values: FilterValues;
  /** Receives only the values that changed. */
  onChange(changedValues: FilterValues): void;
}

interface FilterSheetProps extends SheetControl {
  portalId: string;
  onPick(option: Option): void;
}

function FolderSheet({ portalId, ...sheet }: FilterSheetProps): ReactNode {
  const query = useRead(defineFolderList(portalId));
  const folders = query.data ?? [];
  return (
    <PickerSheet
      {...sheet}
      title="Folder"
      selected={[]}
      query={query}
      options={folders.map(({ name, documentCount }) => ({
        value: name,
        label: name,
        detail: counted(documentCount, 'file'),
        icon: 'folder',
      }))}
      emptyMessage="Folders appear here once a document is filed in one."
    />
  );
}

function CompanySheet({ portalId, ...sheet }: FilterSheetProps): ReactNode {
  const source = useSubcontractorPickerSource(portalId);
  return <PickerSheet {...sheet} {...source} title="Subcontractor" selected={[]} />;
}

export function DocumentFilters({ portal, values, onChange }: DocumentFiltersProps): ReactNode {
  const { q, folder, company } = values;
  const navigation = useAppNavigation();
  const openDialog = useDialog();
  const folders = useRead(defineFolderList(portal.id)).data ?? [];
  const canFilterByCompany =
    portal.modules.includes('subcontractors') && portal.role !== 'subcontractor';

  function pickFolder(): void {
    void openDialog((sheet) => (
      <FolderSheet
        {...sheet}
        portalId={portal.id}
        onPick={({ value }) => onChange({ folder: value })}
      />
    ));
  }

  function pickCompany(): void {
    void openDialog((sheet) => (
      <CompanySheet
        {...sheet}
        portalId={portal.id}
        onPick={(option) => onChange({ company: option })}
      />
    ));
  }

  return (
    <>
      <FilterBar placeholder="Search documents" onSearch={(text) => onChange({ q: text })}>
        <FilterChip
          name="Folder"
          value={folder}
          onPick={pickFolder}
          onClear={() => onChange({ folder: undefined })}
        />
        {canFilterByCompany && (
          <FilterChip
            name="Subcontractor"
            value={company?.label}
            onPick={pickCompany}
            onClear={() => onChange({ company: undefined })}
          />
        )}
        <Chip icon="download" label="Downloads" onPress={() => navigation.navigate('Downloads')} />
      </FilterBar>
      {!q && !folder && !company && (
        <FolderTiles
          folders={folders}
          onSelect={(name) => onChange({ folder: name })}
          onShowAll={pickFolder}
        />
      )}
    </>
  );
}

interface FilterChipProps {
  name: string;
  value: string | undefined;
  onPick(): void;
  onClear(): void;
}

function FilterChip({ name, value, onPick, onClear }: FilterChipProps): ReactNode {
  if (!value) return <Chip label={name} endIcon="chevron-down" onPress={onPick} />;
  return (
    <Chip
      selected
      label={value}
      aria-label={`Clear filter: ${value}`}
      endIcon="x"
      onPress={onClear}
    />
  );
}
