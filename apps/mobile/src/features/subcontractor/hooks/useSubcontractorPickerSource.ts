import { useState } from 'react';
import { usePagedList } from '../../../shared/api';
import { useToday } from '../../../shared/session';
import type { PickerSource } from '../../../shared/ui';
import { defineSubcontractorList } from '../services/subcontractor-reads';

export function useSubcontractorPickerSource(portalId: string): PickerSource {
  const [q, setQ] = useState('');
  const today = useToday();
  const list = usePagedList(defineSubcontractorList(portalId, { q }, today), {
    keepPrevious: true,
  });
  const options = list.items.map(({ id, companyName, trade }) => ({
    value: id,
    label: companyName,
    detail: trade ?? undefined,
  }));
  return { options, query: list, onSearch: setQ, avatars: 'companies' };
}
