import {
  createQualificationTypeSchema,
  type CreateQualificationType,
  type QualificationType,
} from '@toeboard/contracts';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { usePortals, useRead, useWrite } from '../../../shared/api';
import type { ScreenProps } from '../../../shared/feature';
import {
  createOptions,
  FormScreen,
  NumberField,
  omitUnchangedFields,
  PickerField,
  QueryScreen,
  SegmentedField,
  SwitchField,
  TextField,
  useZodForm,
  type Option,
} from '../../../shared/ui';
import { qualificationTypeList, tradeList } from '../services/qualification-type-reads';
import {
  createType,
  deleteType,
  updateType,
  type TypeInput,
} from '../services/qualification-type-writes';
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
  initialType,
}: ScreenProps<'QualificationTypeForm'> & { initialType?: QualificationType }): ReactNode {
  // The prop becomes undefined if the type is deleted, which must not turn an edit into a creation.
  const [type] = useState(initialType);
  const starter = STARTER_TYPES.find(({ name }) => name === route.params?.starterName);
  const form = useZodForm(createQualificationTypeSchema, type ?? { ...DEFAULT_VALUES, ...starter });
  const { control } = form;
  const [isRequired, expires] = useWatch({ control, name: ['required', 'expires'] });
  const trades = useRead(tradeList);
  const portals = usePortals();
  const creation = useWrite(createType, ['qualificationType']);
  const update = useWrite(updateType, ['qualificationType']);
  const deletion = useWrite(deleteType, ['qualificationType']);

  async function saveValues(values: CreateQualificationType): Promise<void> {
    const patch = omitUnchangedFields(values, form.formState.defaultValues);
    if (type) await update.mutateAsync({ ...patch, id: type.id });
    else await creation.mutateAsync(values);
    navigation.goBack();
  }

  return (
    <FormScreen
      title={type ? 'Edit type' : 'New type'}
      deletion={
        type && {
          label: 'Delete type',
          title: `Delete ${type.name}?`,
          message: 'It will no longer be asked of anyone.',
          onDelete: () => deletion.mutateAsync(type.id),
        }
      }
      form={form}
      submitLabel="Save type"
      onSubmit={saveValues}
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
      {(types) => (
        <QualificationTypeForm {...props} initialType={types.find(({ id }) => id === typeId)} />
      )}
    </QueryScreen>
  );
}
