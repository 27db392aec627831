import { createQualificationTypeSchema, type QualificationType } from '@toeboard/contracts';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { usePortals, useRead, useWrite } from '../../../shared/api';
import type { ScreenProps } from '../../../shared/feature';
import {
  createOptions,
  FormScreen,
  IconButton,
  NumberField,
  PickerField,
  QueryScreen,
  SegmentedField,
  SwitchField,
  TextField,
  useConfirm,
  useToast,
  useZodForm,
  type Option,
} from '../../../shared/ui';
import { qualificationTypeList, tradeList } from '../services/qualification-type-reads';
import { deleteType, saveType, type TypeInput } from '../services/qualification-type-writes';
import { STARTER_TYPES } from '../services/starter-types';
import { HOLDER_LABELS } from '../services/type-summary';

const DEFAULT_VALUES: TypeInput = {
  name: '',
  required: true,
  warnDays: 30,
  expires: true,
  heldBy: 'company',
  tradeIds: [],
  portalIds: [],
};

function toOption({ id, name }: { id: string; name: string }): Option {
  return { value: id, label: name };
}

function QualificationTypeForm({
  route,
  navigation,
  type,
}: ScreenProps<'QualificationTypeForm'> & { type?: QualificationType }): ReactNode {
  const starter = STARTER_TYPES.find(({ name }) => name === route.params?.starterName);
  const form = useZodForm(createQualificationTypeSchema, type ?? { ...DEFAULT_VALUES, ...starter });
  const { control } = form;
  const [isRequired, expires] = useWatch({ control, name: ['required', 'expires'] });
  const trades = useRead(tradeList);
  const portals = usePortals();
  const confirm = useConfirm();
  const toast = useToast();
  const save = useWrite(saveType, ['qualificationType']);
  const deletion = useWrite(deleteType, ['qualificationType']);

  async function confirmDeletion({ id, name }: QualificationType): Promise<void> {
    const message = 'It will no longer be asked of anyone.';
    if (
      !(await confirm({
        title: `Delete ${name}?`,
        message,
        confirmLabel: 'Delete',
        destructive: true,
      }))
    )
      return;
    form.reset();
    await deletion.mutateAsync(id);
    navigation.goBack();
  }

  return (
    <FormScreen
      title={type ? 'Edit type' : 'New type'}
      actions={
        type && (
          <IconButton
            icon="trash-2"
            label="Delete type"
            onPress={() => confirmDeletion(type).catch(toast.error)}
          />
        )
      }
      form={form}
      submitLabel="Save type"
      onSubmit={async (values) => {
        await save.mutateAsync(values);
        navigation.goBack();
      }}
    >
      <TextField control={control} name="name" label="Name" />
      <SegmentedField
        control={control}
        name="heldBy"
        label="Held by"
        options={createOptions(HOLDER_LABELS)}
      />
      <SwitchField
        control={control}
        name="required"
        label="Required"
        hint="Nobody is cleared to work without it."
      />
      {isRequired && (
        <>
          <PickerField
            multiple
            clearable
            control={control}
            name="tradeIds"
            label="Trades"
            placeholder="All trades"
            emptyMessage="Add your trades under Profile first."
            query={trades}
            options={trades.data?.map(toOption) ?? []}
          />
          <PickerField
            multiple
            clearable
            control={control}
            name="portalIds"
            label="Portals"
            placeholder="All portals"
            query={portals}
            options={portals.data?.map(toOption) ?? []}
          />
        </>
      )}
      <SwitchField
        control={control}
        name="expires"
        label="Expires"
        hint="Each record needs an expiry date."
      />
      {expires && (
        <NumberField
          control={control}
          name="warnDays"
          label="Warning days"
          kind="integer"
          hint="It shows as expiring this many days ahead."
        />
      )}
    </FormScreen>
  );
}

export function QualificationTypeFormScreen(
  props: ScreenProps<'QualificationTypeForm'>,
): ReactNode {
  const query = useRead(qualificationTypeList);
  const typeId = props.route.params?.typeId;
  return (
    <QueryScreen query={query} title="Qualification type">
      {(types) => <QualificationTypeForm {...props} type={types.find(({ id }) => id === typeId)} />}
    </QueryScreen>
  );
}
