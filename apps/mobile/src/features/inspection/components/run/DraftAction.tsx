import type { Answer, ChecklistItem, Portal, Task } from '@toeboard/contracts';
import type { ReactNode } from 'react';
import { Button, Row, RowGroup, Text, useDialog } from '../../../../shared/ui';
import { describeAssignment } from '../../../task/components/ActionRow';
import { CorrectiveActionSheet } from '../../../task/components/CorrectiveActionSheet';
import { canCreateTasks, toFormValues } from '../../../task/services/task-form';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { getActionDefaults } from '../../services/action-defaults';

export interface DraftItemProps {
  portal: Portal;
  draftId: string;
  item: ChecklistItem;
  answer: Answer;
  action: Task | undefined;
}

/** The corrective action of a failed item, which stays editable until the inspection is finished. */
export function DraftAction({ portal, draftId, item, answer, action }: DraftItemProps): ReactNode {
  const editor = useDraftEditor(draftId);
  const openDialog = useDialog();

  async function editAction(): Promise<void> {
    const draft = editor.getDraft();
    const result = await openDialog<'remove'>((sheet, resolve) => (
      <CorrectiveActionSheet
        {...sheet}
        portal={portal}
        source={{ inspectionId: draftId, itemKey: item.key }}
        initialValues={action ? toFormValues(action) : getActionDefaults(draft, item, answer)}
        companyName={(action ?? draft).companyName}
        footer={
          action && (
            <Button variant="plain" label="Remove action" onPress={() => resolve('remove')} />
          )
        }
        onSave={(task) => editor.setAction(item.key, task)}
      />
    ));
    if (result === 'remove') editor.setAction(item.key, undefined);
  }

  if (action) {
    return (
      <RowGroup>
        <Row
          chevron
          icon="tool"
          title={action.title}
          subtitle={describeAssignment(action)}
          onPress={editAction}
        />
      </RowGroup>
    );
  }
  return canCreateTasks(portal) ? (
    <Button variant="danger" icon="tool" label="Raise action" onPress={editAction} />
  ) : (
    <Text variant="caption" color="muted">
      To raise corrective actions, ask an admin to turn on Tasks for this portal.
    </Text>
  );
}
