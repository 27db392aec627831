import type { Portal } from '@toeboard/contracts';
import { counted, findIncompleteItems } from '@toeboard/shared';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../../../shared/theme';
import {
  Button,
  Notice,
  Screen,
  SectionHeading,
  Stack,
  useToast,
  VirtualList,
} from '../../../../shared/ui';
import { useFinishInspection } from '../../hooks/useFinishInspection';
import { buildChecklistRows } from '../../services/checklist-rows';
import {
  describeSubject,
  EMPTY_ANSWER,
  type InspectionDraft,
} from '../../services/inspection-draft';
import { DraftProgress } from '../DraftList';
import { DraftMenu } from './DraftMenu';
import { ItemCard } from './ItemCard';

interface IncompleteNoticeProps {
  draft: InspectionDraft;
  onShowAll(): void;
}

function IncompleteNotice({ draft, onShowAll }: IncompleteNoticeProps): ReactNode {
  const itemCount = findIncompleteItems(draft).length;
  const action = { label: 'Show all', onPress: onShowAll };
  if (itemCount === 0) return <Notice tone="success" message="Ready to finish." action={action} />;
  const message = `Answer ${counted(itemCount, 'more item')} to finish.`;
  return <Notice tone="danger" message={message} action={action} />;
}

interface InspectionRunnerProps {
  draft: InspectionDraft;
  portal: Portal;
}

export function InspectionRunner({ draft, portal }: InspectionRunnerProps): ReactNode {
  const styles = useStyles();
  const toast = useToast();
  const finishInspection = useFinishInspection();
  // Fixed when Finish is pressed, so that an item does not vanish under the finger that answers it.
  const [incompleteKeys, setIncompleteKeys] = useState<ReadonlySet<string>>();
  const rows = useMemo(
    () => buildChecklistRows(draft.sections, ({ key }) => incompleteKeys?.has(key) ?? true),
    [draft.sections, incompleteKeys],
  );

  // A resumed inspection opens at the item that was answered last in the checklist's order.
  const [resumeIndex] = useState(() =>
    rows.map(({ item }) => item.key in draft.answers).lastIndexOf(true),
  );

  function handleFinish(): void {
    const keys = findIncompleteItems(draft).map(({ key }) => key);
    if (keys.length > 0) setIncompleteKeys(new Set(keys));
    else void finishInspection(draft).catch(toast.error);
  }

  return (
    <Screen
      narrow
      title={draft.templateName}
      subtitle={describeSubject(draft)}
      actions={<DraftMenu draft={draft} portal={portal} />}
      footer={
        <Stack row gap="lg">
          <Stack fill>
            <DraftProgress draft={draft} />
          </Stack>
          <Button icon="flag" label="Finish" onPress={handleFinish} />
        </Stack>
      }
    >
      {incompleteKeys && (
        <View style={styles.row}>
          <IncompleteNotice draft={draft} onShowAll={() => setIncompleteKeys(undefined)} />
        </View>
      )}
      <VirtualList
        // A different selection of rows starts at the top.
        key={incompleteKeys?.size}
        data={rows}
        extraData={draft}
        initialScrollIndex={incompleteKeys || resumeIndex < 1 ? undefined : resumeIndex}
        keyExtractor={({ item }) => item.key}
        getItemType={({ item }) => item.kind}
        renderItem={({ item: { item, sectionTitle, isFirstInSection } }) => (
          <View style={styles.row}>
            {isFirstInSection && <SectionHeading title={sectionTitle} />}
            <ItemCard
              portal={portal}
              draftId={draft.id}
              item={item}
              answer={draft.answers[item.key] ?? EMPTY_ANSWER}
              action={draft.actions[item.key]}
            />
          </View>
        )}
      />
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { paddingHorizontal: space.lg, paddingBottom: space.md },
}));
