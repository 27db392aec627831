import { createTeamSchema, type CreateTeam, type Team } from '@toeboard/contracts';
import { useEffect, useState, type ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { usePagedList, useWrite } from '../../../shared/api';
import {
  Button,
  FormScreen,
  PickerField,
  TextField,
  useConfirm,
  useToast,
  useZodForm,
} from '../../../shared/ui';
import { defineUserList } from '../../organization/services/organization-api';
import { createTeam, deleteTeam, updateTeam } from '../services/team-api';

function DeleteTeamButton({ team }: { team: Team }): ReactNode {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const deletion = useWrite(deleteTeam, ['team']);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete ${team.name}?`,
      message: 'Its members stay in their portals, and its closed tasks keep its name.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) return;
    await deletion.mutateAsync(team.id);
    navigation.goBack();
  }

  return (
    <Button
      variant="danger"
      icon="trash-2"
      label="Delete team"
      busy={deletion.isPending}
      onPress={() => void confirmDeletion().catch(toast.error)}
    />
  );
}

export function TeamForm({ team }: { team?: Team }): ReactNode {
  const navigation = useAppNavigation();
  const form = useZodForm(createTeamSchema, {
    name: team?.name ?? '',
    memberIds: team?.memberIds ?? [],
  });
  const { dirtyFields } = form.formState;
  const [searchText, setSearchText] = useState('');
  const users = usePagedList(defineUserList(searchText), { keepPrevious: true });
  const creation = useWrite(createTeam, ['team']);
  const update = useWrite(updateTeam, ['team']);

  // The form can open on a cached team. Untouched fields follow the refetched one.
  useEffect(() => {
    if (team) form.reset({ name: team.name, memberIds: team.memberIds }, { keepDirtyValues: true });
  }, [form, team]);

  async function saveTeam({ name, memberIds }: CreateTeam): Promise<void> {
    if (team) {
      await update.mutateAsync({
        teamId: team.id,
        name: dirtyFields.name ? name : undefined,
        memberIds: dirtyFields.memberIds ? memberIds : undefined,
      });
    } else {
      await creation.mutateAsync({ name, memberIds });
    }
    navigation.goBack();
  }

  return (
    <FormScreen
      title={team ? 'Edit team' : 'New team'}
      form={form}
      submitLabel={team ? 'Save team' : 'Create team'}
      onSubmit={saveTeam}
    >
      <TextField control={form.control} name="name" label="Name" placeholder="Night shift" />
      <PickerField
        multiple
        control={form.control}
        name="memberIds"
        label="Members"
        hint="Members get the team's tasks in the portals they belong to."
        avatars="people"
        options={users.items.map(({ id, displayName, email }) => ({
          value: id,
          label: displayName,
          detail: email,
        }))}
        initialOptions={team?.members.map(({ id, displayName }) => ({
          value: id,
          label: displayName,
        }))}
        query={users}
        onSearch={setSearchText}
      />
      {team && <DeleteTeamButton team={team} />}
    </FormScreen>
  );
}
