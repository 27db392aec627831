import { buildWaiverSchema, type Subcontractor } from '@toeboard/contracts';
import { getPrimaryResult } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useWrite } from '../../../shared/api';
import { useToday } from '../../../shared/session';
import {
  ChoiceField,
  DateField,
  FormSheet,
  Text,
  TextField,
  useZodForm,
  type SheetControl,
} from '../../../shared/ui';
import { useEvaluation } from '../../compliance/hooks/useEvaluation';
import { createWaiver } from '../services/subcontractor-writes';

export function WaiverSheet({
  subcontractor,
  ...sheet
}: SheetControl & { subcontractor: Subcontractor }): ReactNode {
  const evaluation = useEvaluation(subcontractor);
  const creation = useWrite(createWaiver, ['waiver']);
  const form = useZodForm(buildWaiverSchema(useToday()), {
    typeId: getPrimaryResult(evaluation)?.typeId,
    until: '',
    reason: '',
  });
  const options = evaluation.results.map(({ typeId, name }) => ({ value: typeId, label: name }));
  return (
    <FormSheet
      {...sheet}
      title="Waive a requirement"
      form={form}
      submitLabel="Waive requirement"
      onSubmit={(values) => creation.mutateAsync({ ...values, id: subcontractor.id })}
    >
      <Text variant="detail" color="muted">
        Until the waiver ends, {subcontractor.companyName} may work on this portal without this
        qualification.
      </Text>
      <ChoiceField control={form.control} name="typeId" label="Requirement" options={options} />
      <DateField control={form.control} name="until" label="Last day" />
      <TextField control={form.control} name="reason" label="Reason" multiline />
    </FormSheet>
  );
}
