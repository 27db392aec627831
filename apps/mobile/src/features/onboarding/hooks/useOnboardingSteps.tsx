import type { Onboarding } from '@toeboard/contracts';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useRead } from '../../../shared/api';
import { useDialog } from '../../../shared/ui';
import { qualificationTypeList } from '../../qualification-type/services/qualification-type-reads';
import { RequirementsSheet } from '../components/RequirementsSheet';

export interface OnboardingStep {
  title: string;
  hint: string;
  isDone: boolean;
  /** Undefined while the step needs the result of an earlier one. */
  onPress?(): void;
}

/** Each step after the first ends on the screen where the next one starts. */
export function useOnboardingSteps({
  hasRequiredType,
  portalId,
  subcontractorId,
  isFinished,
}: Onboarding): OnboardingStep[] {
  const navigation = useAppNavigation();
  const openDialog = useDialog();
  const types = useRead(qualificationTypeList).data;

  async function chooseRequirements(): Promise<void> {
    if (types?.length) return navigation.navigate('QualificationTypes');
    const addsCustomType = await openDialog<boolean>((sheet, answer) => (
      <RequirementsSheet {...sheet} onAddCustomType={() => answer(true)} />
    ));
    if (addsCustomType) navigation.navigate('QualificationTypeForm');
  }

  return [
    {
      title: 'Choose requirements',
      hint: 'The insurance and licences you ask for',
      isDone: hasRequiredType,
      onPress: () => void chooseRequirements(),
    },
    {
      title: 'Create your first portal',
      hint: 'A project or site that has subcontractors',
      isDone: portalId !== null,
      onPress: () => navigation.navigate('PortalBuilder'),
    },
    {
      title: 'Add a company',
      hint: 'One of your subcontractors',
      isDone: subcontractorId !== null,
      onPress: portalId ? () => navigation.navigate('SubcontractorForm', { portalId }) : undefined,
    },
    {
      title: 'Enter its qualifications',
      hint: 'It turns green when none is missing or expiring',
      isDone: isFinished,
      onPress:
        subcontractorId && hasRequiredType
          ? () => navigation.navigate('SubcontractorDetail', { subcontractorId })
          : undefined,
    },
  ];
}
