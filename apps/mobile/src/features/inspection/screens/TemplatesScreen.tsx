import type { ReactNode } from 'react';
import { useRead } from '../../../shared/api';
import type { ScreenProps } from '../../../shared/feature';
import { AddButton, Avatar, QueryList, Row, Screen } from '../../../shared/ui';
import { templateList } from '../services/inspection-reads';
import { describeTemplate } from '../services/template-editing';

export function TemplatesScreen({ navigation }: ScreenProps<'Templates'>): ReactNode {
  const templates = useRead(templateList);
  return (
    <Screen title="Inspection checklists">
      <QueryList
        query={templates}
        items={templates.data}
        keyExtractor={({ id }) => id}
        empty={{
          icon: 'clipboard',
          title: 'No checklists yet',
          message:
            'Write your own. Three starters come with your first portal that has Inspections.',
        }}
        renderItem={(template) => (
          <Row
            chevron
            leading={<Avatar icon="clipboard" />}
            title={template.name}
            subtitle={describeTemplate(template)}
            onPress={() => navigation.navigate('TemplateForm', { templateId: template.id })}
          />
        )}
      />
      <AddButton label="New checklist" onPress={() => navigation.navigate('TemplateForm')} />
    </Screen>
  );
}
