import { portalModuleSchema, type CreatePortal, type PortalModule } from '@toeboard/contracts';
import { MODULE_LABELS } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { Labelled, Notice, RowGroup, SwitchRow, useField, type IconName } from '../../../shared/ui';
import type { PortalForm, PortalFormValues } from '../hooks/usePortalForm';

const MODULE_DETAILS: Record<PortalModule, { icon: IconName; hint: string }> = {
  subcontractors: { icon: 'truck', hint: 'Companies and their qualifications' },
  documents: { icon: 'file-text', hint: 'Files, versions and comments' },
  tasks: { icon: 'check-square', hint: 'Work for a person or a team' },
  chat: { icon: 'message-circle', hint: 'Channels and threads' },
  inspections: { icon: 'clipboard', hint: 'Checklists and corrective actions' },
};

export function ModulesField({ control }: Pick<PortalForm, 'control'>): ReactNode {
  const { value, error, onChange } = useField<PortalModule[], PortalFormValues, CreatePortal>(
    control,
    'modules',
  );
  const enabledModules = value ?? [];
  const setEnabled = (module: PortalModule, isEnabled: boolean): void =>
    onChange(
      portalModuleSchema.options.filter((option) =>
        option === module ? isEnabled : enabledModules.includes(option),
      ),
    );

  return (
    <Labelled
      label="Modules"
      hint="Turning a module off hides its data and keeps it."
      error={error}
    >
      <RowGroup>
        {portalModuleSchema.options.map((module) => (
          <SwitchRow
            key={module}
            {...MODULE_DETAILS[module]}
            label={MODULE_LABELS[module]}
            value={enabledModules.includes(module)}
            onChange={(isEnabled) => setEnabled(module, isEnabled)}
          />
        ))}
      </RowGroup>
      {enabledModules.includes('inspections') && !enabledModules.includes('tasks') && (
        <Notice
          tone="warning"
          message="Without Tasks, a failed item cannot raise a corrective action."
          action={{ label: 'Turn on Tasks', onPress: () => setEnabled('tasks', true) }}
        />
      )}
    </Labelled>
  );
}
