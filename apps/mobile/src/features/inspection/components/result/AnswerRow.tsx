import type { ChecklistItem, InspectionDetail, Portal } from '@toeboard/contracts';
import { formatAnswer, getCheckResult } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { PhotoStrip } from '../../../../shared/files';
import { useQueue } from '../../../../shared/offline';
import { makeStyles } from '../../../../shared/theme';
import { Badge, Button, Divider, RowGroup, Stack, Text, useDialog } from '../../../../shared/ui';
import { ActionRow } from '../../../task/components/ActionRow';
import { CorrectiveActionSheet } from '../../../task/components/CorrectiveActionSheet';
import { canCreateTasks } from '../../../task/services/task-form';
import type { LocalTask } from '../../../task/services/task-overlay';
import { addFindingPhotos, createTaskWrite } from '../../../task/services/task-writes';
import { getActionDefaults } from '../../services/action-defaults';
import { EMPTY_ANSWER } from '../../services/inspection-draft';
import { getResultStyle } from '../../services/result-style';

interface ItemProps {
  inspection: InspectionDetail;
  item: ChecklistItem;
}

function RaiseActionButton({
  inspection,
  item,
  portal,
}: ItemProps & { portal: Portal }): ReactNode {
  const queue = useQueue();
  const openDialog = useDialog();
  const answer = inspection.answers[item.key] ?? EMPTY_ANSWER;

  function raiseAction(): void {
    void openDialog((sheet) => (
      <CorrectiveActionSheet
        {...sheet}
        portal={portal}
        source={{ inspectionId: inspection.id, itemKey: item.key }}
        initialValues={getActionDefaults(inspection, item, answer)}
        companyName={inspection.companyName}
        onSave={(task) => queue.enqueue(createTaskWrite, addFindingPhotos(task, answer.photos))}
      />
    ));
  }

  return (
    <Button compact variant="secondary" icon="tool" label="Raise action" onPress={raiseAction} />
  );
}

interface AnswerRowProps extends ItemProps {
  portal: Portal | undefined;
  actions: readonly LocalTask[];
  /** Hides "Raise action", because the item may already have one. */
  areActionsUnknown: boolean;
}

export function AnswerRow({
  inspection,
  item,
  portal,
  actions,
  areActionsUnknown,
}: AnswerRowProps): ReactNode {
  const styles = useStyles();
  const { value, note, photos } = inspection.answers[item.key] ?? EMPTY_ANSWER;
  const result = getCheckResult(item, value);
  const needsAction = result === 'fail' && actions.every(({ status }) => status === 'cancelled');

  return (
    <>
      <Divider />
      <Stack gap="sm" style={styles.body}>
        <Stack row>
          <Stack fill gap="xs">
            <Text variant="strong">{item.label}</Text>
            {!result && (
              <Text selectable color={value === null ? 'muted' : 'text'}>
                {formatAnswer(item, value)}
              </Text>
            )}
          </Stack>
          {result && <Badge {...getResultStyle(result)} />}
        </Stack>
        {note ? (
          <Text selectable variant="detail" color="muted">
            {note}
          </Text>
        ) : null}
        <PhotoStrip photos={photos} />
        {actions.length > 0 && (
          <RowGroup>
            {actions.map((task) => (
              <ActionRow key={task.id} task={task} />
            ))}
          </RowGroup>
        )}
        {needsAction && !areActionsUnknown && portal && canCreateTasks(portal) && (
          <RaiseActionButton inspection={inspection} item={item} portal={portal} />
        )}
      </Stack>
    </>
  );
}

const useStyles = makeStyles(({ size }) => ({ body: { padding: size.cardPadding } }));
