import type { Onboarding } from '@toeboard/contracts';
import type { ReactNode } from 'react';
import { useRead, useWrite } from '../../../shared/api';
import { useMe } from '../../../shared/session';
import { Avatar, Row, RowGroup, Section, useConfirm, useToast } from '../../../shared/ui';
import { useOnboardingSteps, type OnboardingStep } from '../hooks/useOnboardingSteps';
import { dismissOnboarding, onboardingRead } from '../services/onboarding-api';

const MARKER_SIZE = 28;

interface StepRowProps {
  step: OnboardingStep;
  stepNumber: number;
  isCurrent: boolean;
}

function StepRow({ step, stepNumber, isCurrent }: StepRowProps): ReactNode {
  if (step.isDone) {
    return (
      <Row
        accessible
        role="group"
        aria-label={`${step.title}: done`}
        color="muted"
        title={step.title}
        leading={<Avatar round icon="check" tone="success" size={MARKER_SIZE} />}
      />
    );
  }
  return (
    <Row
      title={step.title}
      subtitle={isCurrent && step.hint}
      color={step.onPress ? undefined : 'muted'}
      chevron={Boolean(step.onPress)}
      leading={
        <Avatar
          round
          name={String(stepNumber)}
          tone={isCurrent ? 'accent' : undefined}
          size={MARKER_SIZE}
        />
      }
      onPress={step.onPress}
    />
  );
}

function StepList({ onboarding }: { onboarding: Onboarding }): ReactNode {
  const confirm = useConfirm();
  const toast = useToast();
  const dismissal = useWrite(dismissOnboarding, ['organization']);
  const steps = useOnboardingSteps(onboarding);
  const currentStep = steps.find(({ isDone }) => !isDone);

  async function hideChecklist(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Hide the checklist?',
      message: 'It will not come back, for you or for other admins.',
      confirmLabel: 'Hide checklist',
      needsConnection: true,
    });
    if (isConfirmed) dismissal.mutate(undefined, { onError: toast.error });
  }

  return (
    <Section
      title="Your first green badge"
      action={{ label: 'Hide', onPress: () => void hideChecklist() }}
    >
      <RowGroup>
        {steps.map((step, index) => (
          <StepRow
            key={step.title}
            step={step}
            stepNumber={index + 1}
            isCurrent={step === currentStep}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

/** Leads an admin from an empty organization to its first compliant company. */
export function OnboardingChecklist(): ReactNode {
  const isAdmin = useMe().orgRole === 'admin';
  const onboarding = useRead(isAdmin ? onboardingRead : null).data;
  if (!onboarding || onboarding.isFinished) return null;
  return <StepList onboarding={onboarding} />;
}
