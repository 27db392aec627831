import { updateTradeSchema, type Trade } from '@toeboard/contracts';
import type { ReactNode } from 'react';
import { useRead, useWrite } from '../../../shared/api';
import {
  AddButton,
  IconButton,
  QueryList,
  Row,
  Screen,
  useConfirm,
  usePrompt,
  useToast,
} from '../../../shared/ui';
import { qualificationTypeList, tradeList } from '../services/qualification-type-reads';
import { deleteTrade, saveTrade } from '../services/qualification-type-writes';

export function TradesScreen(): ReactNode {
  const query = useRead(tradeList);
  const types = useRead(qualificationTypeList).data ?? [];
  const confirm = useConfirm();
  const prompt = usePrompt();
  const toast = useToast();
  const save = useWrite(saveTrade, ['trade']);
  const deletion = useWrite(deleteTrade, ['trade']);

  function formatRequiredTypes({ id }: Trade): string | undefined {
    const names = types
      .filter(({ required, tradeIds }) => required && tradeIds.includes(id))
      .map(({ name }) => name);
    return names.length > 0 ? `Also needs ${names.join(', ')}` : undefined;
  }

  async function editTrade(trade?: Trade): Promise<void> {
    await prompt({
      title: trade ? 'Rename trade' : 'New trade',
      message: trade && 'Companies with this trade take the new name.',
      label: 'Name',
      initialValue: trade?.name,
      schema: updateTradeSchema.shape.name,
      confirmLabel: 'Save trade',
      onSubmit: (name) => save.mutateAsync({ id: trade?.id, name }),
    });
  }

  async function confirmDeletion({ id, name }: Trade): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete ${name}?`,
      message: "Companies that have this trade will need every trade's qualifications.",
      confirmLabel: 'Delete trade',
      destructive: true,
      needsConnection: true,
    });
    if (isConfirmed) deletion.mutate(id, { onError: toast.error });
  }

  return (
    <Screen title="Trades" subtitle="Ask each trade only for what it needs">
      <QueryList
        query={query}
        items={query.data}
        keyExtractor={({ id }) => id}
        empty={{
          icon: 'tool',
          title: 'No trades yet',
          message:
            'Add trades such as Scaffolding or Electrical, then narrow a qualification type to them.',
        }}
        renderItem={(trade) => (
          <Row
            title={trade.name}
            subtitle={formatRequiredTypes(trade)}
            onPress={() => editTrade(trade)}
            endControl={
              <IconButton
                variant="plain"
                icon="trash-2"
                color="muted"
                label={`Delete ${trade.name}`}
                onPress={() => confirmDeletion(trade)}
              />
            }
          />
        )}
      />
      <AddButton label="Add trade" onPress={() => editTrade()} />
    </Screen>
  );
}
