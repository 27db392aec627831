import { updateMeSchema } from '@toeboard/contracts';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useWrite } from '../../../shared/api';
import { Slot } from '../../../shared/feature';
import { useMe, useSession } from '../../../shared/session';
import { useAppearance, useIsWide, type Appearance } from '../../../shared/theme';
import {
  Avatar,
  Button,
  Column,
  Columns,
  createOptions,
  IconButton,
  Row,
  RowGroup,
  Screen,
  Section,
  Segmented,
  Text,
  usePrompt,
} from '../../../shared/ui';
import { useSignOut } from '../../../shared/sync';
import { DeleteAccountButton } from '../../account/components/DeleteAccountButton';
import { formatServerUrl } from '../../auth/services/server-url';
import { updateMe } from '../services/profile-api';

const THEME_OPTIONS = createOptions<Appearance>({ system: 'System', light: 'Light', dark: 'Dark' });

function IdentityCard(): ReactNode {
  const me = useMe();
  const prompt = usePrompt();
  const update = useWrite(updateMe, ['user']);
  const editName = (): void =>
    void prompt({
      title: 'Edit name',
      label: 'Your name',
      initialValue: me.displayName,
      schema: updateMeSchema.shape.displayName,
      confirmLabel: 'Save',
      onSubmit: (displayName) => update.mutateAsync({ displayName }),
    });

  return (
    <RowGroup>
      <Row
        singleLine
        title={me.displayName}
        subtitle={me.email}
        leading={<Avatar round name={me.displayName} tone="accent" size={52} />}
        endControl={
          <IconButton variant="plain" icon="edit-2" label="Edit name" onPress={editName} />
        }
      />
    </RowGroup>
  );
}

export function ProfileScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { serverUrl } = useSession();
  const isAdmin = useMe().orgRole === 'admin';
  const [appearance, setAppearance] = useAppearance();
  const signOut = useSignOut();
  const isWide = useIsWide();
  const adminSection = (
    <Section title="Admin">
      <RowGroup>
        <Slot name="adminRows" props={{}} />
      </RowGroup>
    </Section>
  );

  return (
    <Screen scroll narrow={!isAdmin} title="Profile">
      <Columns>
        <Column>
          <IdentityCard />
          <RowGroup>
            <Slot name="profileRows" props={{}} />
            <Row
              chevron
              icon="smartphone"
              title="Devices"
              onPress={() => navigation.navigate('Devices')}
            />
          </RowGroup>
          <Section title="Theme">
            <Segmented
              label="Theme"
              options={THEME_OPTIONS}
              value={appearance}
              onChange={setAppearance}
            />
            <Text variant="caption" color="muted">
              Light is easier to read in sunlight.
            </Text>
          </Section>
          {isAdmin && !isWide && adminSection}
          <Button variant="secondary" icon="log-out" label="Sign out" onPress={signOut} />
          <DeleteAccountButton />
          <Text variant="caption" color="muted" align="center">
            Toeboard · {formatServerUrl(serverUrl)}
          </Text>
        </Column>
        {isAdmin && isWide && <Column>{adminSection}</Column>}
      </Columns>
    </Screen>
  );
}
