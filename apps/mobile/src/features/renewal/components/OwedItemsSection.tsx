import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { usePortals, useRead } from '../../../shared/api';
import { Notice, QueryView, Section } from '../../../shared/ui';
import { ownItemsRead } from '../services/renewal-api';
import { ItemList } from './ItemList';

/** On a contact's home tab: what their company and its workers have to send. */
export function OwedItemsSection(): ReactNode {
  const navigation = useAppNavigation();
  const isContact = usePortals().data?.some(
    ({ role, modules }) => role === 'subcontractor' && modules.includes('subcontractors'),
  );
  const itemsQuery = useRead(isContact ? ownItemsRead : null);
  if (!isContact) return null;

  return (
    <Section title="Your company owes">
      <QueryView inline query={itemsQuery}>
        {({ items }) =>
          items.length === 0 ? (
            <Notice tone="success" message="Nothing. Every required qualification is valid." />
          ) : (
            <ItemList
              items={items}
              initialRowCount={4}
              onSelect={({ subcontractorId, typeId, workerId }) =>
                navigation.navigate('QualificationForm', {
                  subcontractorId,
                  typeId,
                  workerId: workerId ?? undefined,
                })
              }
            />
          )
        }
      </QueryView>
    </Section>
  );
}
