import { buildQualificationSchema, LIMITS, type QualificationType } from '@toeboard/contracts';
import { can, formatRecordLabel, joinDetails, truncateText } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useRead } from '../../../shared/api';
import type { ScreenProps } from '../../../shared/feature';
import { FileField, pickedFileSchema } from '../../../shared/files';
import { useQueue } from '../../../shared/offline';
import { useMe } from '../../../shared/session';
import {
  ChoiceField,
  EmptyState,
  FormScreen,
  QueryScreen,
  Screen,
  SwitchField,
  useZodForm,
} from '../../../shared/ui';
import { useEnqueueDocument } from '../../document/hooks/useEnqueueDocument';
import { qualificationTypeList } from '../../qualification-type/services/qualification-type-reads';
import {
  SubcontractorLoader,
  type SubcontractorProps,
} from '../../subcontractor/components/SubcontractorLoader';
import { defineWorkerRead } from '../../worker/services/worker-reads';
import { CoverGapNotice } from '../components/CoverGapNotice';
import { RecordValueFields } from '../components/RecordValueFields';
import { defineQualificationList } from '../services/qualification-reads';
import { addQualificationWrite } from '../services/qualification-writes';

const TITLE = 'Add qualification';

type FormProps = ScreenProps<'QualificationForm'> &
  SubcontractorProps & { types: QualificationType[] };

function QualificationForm({
  route,
  navigation,
  subcontractor,
  portal,
  types,
}: FormProps): ReactNode {
  const { subcontractorId, workerId } = route.params;
  const { companyName } = subcontractor;
  const queue = useQueue();
  const enqueueDocument = useEnqueueDocument();
  const records =
    useRead(defineQualificationList(portal.id, { subcontractorId, workerId })).data ?? [];
  const workerName = useRead(workerId ? defineWorkerRead({ id: workerId, subcontractorId }) : null)
    .data?.name;
  const canReview = can(portal, 'qualification.review');

  const schema = buildQualificationSchema(types).safeExtend({
    evidence: pickedFileSchema.nullable(),
    isApproved: z.boolean(),
  });
  const form = useZodForm(schema, {
    typeId: route.params.typeId ?? (types.length === 1 ? types[0]?.id : ''),
    issuedOn: '',
    expiresOn: null,
    number: '',
    evidence: null,
    isApproved: canReview,
  });
  const { control } = form;
  const [typeId, issuedOn] = useWatch({ control, name: ['typeId', 'issuedOn'] });
  const type = types.find(({ id }) => id === typeId);

  async function enqueueRecord({
    evidence,
    isApproved,
    ...values
  }: z.output<typeof schema>): Promise<void> {
    const names = { typeName: type?.name ?? '', companyName, workerName };
    const title = truncateText(formatRecordLabel(names), LIMITS.titleLength);
    const evidenceDocId =
      evidence &&
      (await enqueueDocument(
        { portalId: portal.id, subcontractorId, title, isEvidence: true },
        evidence,
      ));
    queue.enqueue(addQualificationWrite, {
      ...values,
      ...names,
      id: queue.newId(),
      subcontractorId,
      workerId,
      evidenceDocId,
      state: isApproved ? 'approved' : 'pending',
    });
    navigation.goBack();
  }

  return (
    <FormScreen
      worksOffline
      title={TITLE}
      subtitle={joinDetails([workerName, companyName])}
      form={form}
      submitLabel={canReview ? 'Save qualification' : 'Send for review'}
      onSubmit={enqueueRecord}
    >
      <ChoiceField
        control={control}
        name="typeId"
        label="Type"
        options={types.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <RecordValueFields
        control={control}
        expires={type?.expires ?? true}
        getFieldName={(key) => key}
        issueNotice={
          issuedOn ? (
            <CoverGapNotice
              issuedOn={issuedOn}
              records={records.filter((record) => record.typeId === typeId)}
            />
          ) : null
        }
      />
      <FileField
        control={control}
        name="evidence"
        label="Evidence"
        hint={`Visible to staff and ${companyName}`}
      />
      {canReview && (
        <SwitchField
          control={control}
          name="isApproved"
          label="Save as approved"
          hint="It counts at once, and its dates and evidence are then fixed."
        />
      )}
    </FormScreen>
  );
}

function NoTypesScreen({ route, navigation }: ScreenProps<'QualificationForm'>): ReactNode {
  const isAdmin = useMe().orgRole === 'admin';
  return (
    <Screen scroll title={TITLE}>
      <EmptyState
        icon="award"
        title={`No qualification types for ${route.params.workerId ? 'workers' : 'companies'} yet`}
        message={isAdmin ? 'Choose what you ask for first.' : 'Ask an admin to set them up.'}
        action={
          isAdmin
            ? { label: 'Set up types', onPress: () => navigation.navigate('QualificationTypes') }
            : undefined
        }
      />
    </Screen>
  );
}

export function QualificationFormScreen(screenProps: ScreenProps<'QualificationForm'>): ReactNode {
  const { subcontractorId, workerId } = screenProps.route.params;
  const typeQuery = useRead(qualificationTypeList);
  const types =
    typeQuery.data?.filter(({ heldBy }) => heldBy === (workerId ? 'worker' : 'company')) ?? [];
  if (types.length === 0) {
    return (
      <QueryScreen query={typeQuery} title={TITLE}>
        {() => <NoTypesScreen {...screenProps} />}
      </QueryScreen>
    );
  }
  return (
    <SubcontractorLoader
      requiredAction="qualification.add"
      subcontractorId={subcontractorId}
      title={TITLE}
    >
      {(props) => <QualificationForm {...screenProps} {...props} types={types} />}
    </SubcontractorLoader>
  );
}
