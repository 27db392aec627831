import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useRead } from '../../../shared/api';
import { useMe } from '../../../shared/session';
import { Notice } from '../../../shared/ui';
import { qualificationTypeList } from '../services/qualification-type-reads';

/** Leads an admin to the qualification types while none is required. */
export function RequirementSetupNotice(): ReactNode {
  const navigation = useAppNavigation();
  const isAdmin = useMe().orgRole === 'admin';
  const types = useRead(isAdmin ? qualificationTypeList : null).data;
  if (!types || types.some(({ required }) => required)) return null;
  return (
    <Notice
      message="Every company is cleared until you choose the qualifications it needs."
      action={{ label: 'Set up', onPress: () => navigation.navigate('QualificationTypes') }}
    />
  );
}
