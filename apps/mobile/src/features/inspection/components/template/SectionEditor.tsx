import type { ItemInput, SectionInput } from '@toeboard/contracts';
import { ITEM_KIND_LABELS } from '@toeboard/shared';
import type { ReactNode } from 'react';
import {
  IconButton,
  Row,
  RowGroup,
  Section,
  useActionSheet,
  useDialog,
} from '../../../../shared/ui';
import { buildMoveActions, replaceAt } from '../../services/template-editing';
import { ItemSheet } from './ItemSheet';

interface SectionEditorProps {
  section: SectionInput;
  onChange(section: SectionInput): void;
  onOpenMenu(): void;
}

export function SectionEditor({ section, onChange, onOpenMenu }: SectionEditorProps): ReactNode {
  const { title, items } = section;
  const openDialog = useDialog();
  const showActions = useActionSheet();
  const setItems = (nextItems: ItemInput[]): void => onChange({ title, items: nextItems });

  /** An `index` past the last item appends a new one. */
  function editItem(index: number): void {
    void openDialog((sheet) => (
      <ItemSheet
        {...sheet}
        item={items[index]}
        onSave={(item) => setItems(replaceAt(items, index, item))}
      />
    ));
  }

  function openItemMenu({ label }: ItemInput, index: number): void {
    const removeItem = (): void => setItems(replaceAt(items, index));
    showActions({
      title: label,
      actions: [
        ...buildMoveActions(items, index, setItems),
        { label: 'Remove item', icon: 'trash-2', destructive: true, onPress: removeItem },
      ],
    });
  }

  return (
    <Section title={title} action={{ label: 'Edit section', onPress: onOpenMenu }}>
      <RowGroup>
        {items.map((item, index) => (
          <Row
            key={index}
            title={item.label}
            subtitle={`${ITEM_KIND_LABELS[item.kind]}${item.required ? '' : ' · Optional'}`}
            onPress={() => editItem(index)}
            endControl={
              <IconButton
                variant="plain"
                icon="more-vertical"
                color="muted"
                label={`Move or remove: ${item.label}`}
                onPress={() => openItemMenu(item, index)}
              />
            }
          />
        ))}
        <Row icon="plus" color="accent" title="Add item" onPress={() => editItem(items.length)} />
      </RowGroup>
    </Section>
  );
}
