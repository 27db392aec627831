import type { KnownCompany } from '@toeboard/contracts';
import type { ReactNode } from 'react';
import { useDebounce } from 'use-debounce';
import { useRead } from '../../../shared/api';
import { Avatar, Row, RowGroup } from '../../../shared/ui';
import { defineKnownCompanySearch } from '../services/subcontractor-reads';

const DEBOUNCE_MS = 250;
const MIN_QUERY_LENGTH = 3;

interface KnownCompanySuggestionsProps {
  portalId: string;
  companyName: string;
  onSelect(company: KnownCompany): void;
}

/** Known companies that match the name being typed, so that one company is not entered twice. */
export function KnownCompanySuggestions({
  portalId,
  companyName,
  onSelect,
}: KnownCompanySuggestionsProps): ReactNode {
  const [q] = useDebounce(companyName.trim(), DEBOUNCE_MS);
  const search = useRead(
    q.length >= MIN_QUERY_LENGTH ? defineKnownCompanySearch(portalId, q) : null,
  );
  if (!search.data?.items.length) return null;
  return (
    <RowGroup>
      {search.data.items.map((company) => (
        <Row
          key={company.id}
          title={company.name}
          leading={<Avatar name={company.name} />}
          subtitle={
            company.subcontractorId ? 'Already on this portal' : 'Add with its qualifications'
          }
          chevron={!company.subcontractorId}
          onPress={company.subcontractorId ? undefined : () => onSelect(company)}
        />
      ))}
    </RowGroup>
  );
}
