import { createTeamSchema, type CreateTeam, type Team } from '@toeboard/contracts';
import { useEffect, type ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useWrite } from '../../../shared/api';
import { FormScreen, PickerField, TextField, useZodForm } from '../../../shared/ui';
import { useUserPickerSource } from '../../organization/hooks/useUserPickerSource';
import { createTeam, deleteTeam, updateTeam } from '../services/team-api';

export function TeamForm({ team }: { team?: Team }): ReactNode {
  const navigation = useAppNavigation();
  const form = useZodForm(createTeamSchema, {
    name: team?.name ?? '',
    memberIds: team?.memberIds ?? [],
  });
  const { dirtyFields } = form.formState;
  const users = useUserPickerSource();
  const creation = useWrite(createTeam, ['team']);
  const update = useWrite(updateTeam, ['team']);
  const deletion = useWrite(deleteTeam, ['team']);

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
      deletion={
        team && {
          label: 'Delete team',
          title: `Delete ${team.name}?`,
          message: 'Its members stay in their portals, and its closed tasks keep its name.',
          onDelete: () => deletion.mutateAsync(team.id),
        }
      }
    >
      <TextField control={form.control} name="name" label="Name" placeholder="Night shift" />
      <PickerField
        {...users}
        multiple
        control={form.control}
        name="memberIds"
        label="Members"
        hint="Members get the team's tasks in the portals they belong to."

        initialOptions={team?.members.map(({ id, displayName }) => ({
          value: id,
          label: displayName,
        }))}
      />
    </FormScreen>
  );
}
