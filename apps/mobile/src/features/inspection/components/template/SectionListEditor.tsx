import { sectionTitleSchema, type SectionInput } from '@toeboard/contracts';
import { counted } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { Button, useActionSheet, usePrompt } from '../../../../shared/ui';
import { buildMoveActions, replaceAt } from '../../services/template-editing';
import { SectionEditor } from './SectionEditor';

interface SectionListEditorProps {
  sections: readonly SectionInput[];
  onChange(sections: SectionInput[]): void;
}

export function SectionListEditor({ sections, onChange }: SectionListEditorProps): ReactNode {
  const prompt = usePrompt();
  const showActions = useActionSheet();

  /** An `index` past the last section appends a new one. */
  async function editTitle(index: number): Promise<void> {
    const section = sections[index];
    const title = await prompt({
      title: section ? 'Rename section' : 'New section',
      label: 'Section title',
      confirmLabel: 'Done',
      schema: sectionTitleSchema,
      initialValue: section?.title,
    });
    if (title) onChange(replaceAt(sections, index, { title, items: section?.items ?? [] }));
  }

  function openSectionMenu({ title, items }: SectionInput, index: number): void {
    showActions({
      title,
      actions: [
        { label: 'Rename', icon: 'edit-2', onPress: () => editTitle(index) },
        ...buildMoveActions(sections, index, onChange),
        {
          label: 'Remove section',
          detail: `With its ${counted(items.length, 'item')}`,
          icon: 'trash-2',
          destructive: true,
          onPress: () => onChange(replaceAt(sections, index)),
        },
      ],
    });
  }

  return (
    <>
      {sections.map((section, index) => (
        <SectionEditor
          key={index}
          section={section}
          onChange={(edited) => onChange(replaceAt(sections, index, edited))}
          onOpenMenu={() => openSectionMenu(section, index)}
        />
      ))}
      <Button
        compact
        variant="secondary"
        icon="plus"
        label="Add section"
        onPress={() => editTitle(sections.length)}
      />
    </>
  );
}
