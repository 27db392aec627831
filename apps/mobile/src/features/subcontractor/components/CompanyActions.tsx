import { toDialString } from '@toeboard/contracts';
import { isStaff } from '@toeboard/shared';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { Slot } from '../../../shared/feature';
import { IconButton, Stack, useToast } from '../../../shared/ui';
import type { SubcontractorProps } from './SubcontractorLoader';

/** The ways in which staff can reach the company. */
export function CompanyActions({ subcontractor, portal }: SubcontractorProps): ReactNode {
  const { id, companyName, phone, contactEmail } = subcontractor;
  const toast = useToast();
  if (!isStaff(portal.role)) return null;
  const dialString = phone && toDialString(phone);

  function openLink(url: string): void {
    openURL(url).catch(() => toast.show('This device has no app for that.', { tone: 'danger' }));
  }

  return (
    <Stack row wrap gap="sm">
      <Slot name="subcontractorActions" props={{ portal, subcontractorId: id }} />
      {dialString ? (
        <IconButton
          icon="phone"
          label={`Call ${companyName}`}
          onPress={() => openLink(`tel:${dialString}`)}
        />
      ) : null}
      {contactEmail ? (
        <IconButton
          icon="mail"
          label={`E-mail ${companyName}`}
          onPress={() => openLink(`mailto:${contactEmail}`)}
        />
      ) : null}
    </Stack>
  );
}
