import { setReadRequestSchema, type Document, type ReadRequest } from '@toeboard/contracts';
import { counted, ROLE_LABELS } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useRead, useWrite } from '../../../shared/api';
import { Button, FormSheet, PickerField, useZodForm, type SheetControl } from '../../../shared/ui';
import { useMembers } from '../../portal/hooks/useMembers';
import { teamList } from '../../team/services/team-api';
import { describeAudience, isInAudience } from '../services/audience';
import { setReadRequest } from '../services/document-writes';

interface ReadRequestSheetProps extends SheetControl {
  document: Document;
  request: ReadRequest;
}

export function ReadRequestSheet({
  document,
  request,
  ...sheet
}: ReadRequestSheetProps): ReactNode {
  const { userIds, teamIds } = request;
  const form = useZodForm(setReadRequestSchema, { userIds, teamIds });
  const members = useMembers(document.portalId);
  const teams = useRead(teamList);
  const update = useWrite(setReadRequest, ['document']);
  const candidates = members.data?.filter((member) => isInAudience(member, document)) ?? [];

  function selectEveryone(): void {
    const candidateIds = candidates.map(({ userId }) => userId);
    form.setValue('userIds', candidateIds, { shouldDirty: true });
  }

  return (
    <FormSheet
      {...sheet}
      title="Who must confirm?"
      subtitle="They are asked now, and again for each new version."
      form={form}
      submitLabel="Save and notify"
      onSubmit={(values) => update.mutateAsync({ ...values, documentId: document.id })}
    >
      <PickerField
        multiple
        clearable
        control={form.control}
        name="teamIds"
        label="Teams"
        query={teams}
        emptyMessage="An admin can create teams in Profile."
        options={(teams.data ?? []).map(({ id, name, memberIds }) => ({
          value: id,
          label: name,
          detail: counted(memberIds.length, 'member'),
          icon: 'users',
        }))}
      />
      <PickerField
        multiple
        clearable
        control={form.control}
        name="userIds"
        label="People"
        hint={`This document is visible to ${describeAudience(document)}.`}
        avatars="people"
        query={members}
        options={candidates.map(({ userId, displayName, companyName, role }) => ({
          value: userId,
          label: displayName,
          detail: companyName ?? ROLE_LABELS[role],
        }))}
      />
      <Button variant="link" label="Choose everyone who can see it" onPress={selectEveryone} />
    </FormSheet>
  );
}
