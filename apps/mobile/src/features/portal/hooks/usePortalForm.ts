import { createPortalSchema, type CreatePortal, type Portal } from '@toeboard/contracts';
import { useEffect } from 'react';
import type { z } from 'zod';
import { usePortals } from '../../../shared/api';
import { PORTAL_COLORS } from '../../../shared/theme';
import { useZodForm, type Form } from '../../../shared/ui';
import { PORTAL_PRESETS } from '../services/portal-presets';

export type PortalFormValues = z.input<typeof createPortalSchema>;
export type PortalForm = Form<PortalFormValues, CreatePortal>;

function createDefaultValues(existingPortals: readonly Portal[]): PortalFormValues {
  const unusedColor = Object.values(PORTAL_COLORS).find((color) =>
    existingPortals.every((portal) => portal.color !== color),
  );
  return {
    name: '',
    typeLabel: 'client_project',
    color: unusedColor ?? PORTAL_COLORS.Blue,
    ...PORTAL_PRESETS.client_project,
  };
}

function toFormValues({ name, typeLabel, modules, color, customFields }: Portal): PortalFormValues {
  return { name, typeLabel, modules, color, customFields };
}

/** Applies a type's preset when the type changes, except to fields that the user has edited. */
function subscribeToPresets(form: PortalForm): () => void {
  const editedFields = new Set<string | undefined>();
  const subscription = form.watch(({ typeLabel }, { name, type }) => {
    // `type` is undefined for `setValue`, so a preset does not count as an edit.
    if (type !== 'change') return;
    editedFields.add(name);
    if (name !== 'typeLabel' || !typeLabel) return;
    const { modules, customFields } = PORTAL_PRESETS[typeLabel];
    if (!editedFields.has('modules')) form.setValue('modules', modules);
    if (!editedFields.has('customFields')) form.setValue('customFields', customFields);
    form.clearErrors('modules');
  });
  return subscription.unsubscribe;
}

/** The builder's form: edits `portal`, or starts a new portal when it is undefined. */
export function usePortalForm(portal: Portal | undefined): PortalForm {
  const existingPortals = usePortals().data ?? [];
  const form = useZodForm(
    createPortalSchema,
    portal ? toFormValues(portal) : createDefaultValues(existingPortals),
  );
  const isNew = !portal;
  useEffect(() => (isNew ? subscribeToPresets(form) : undefined), [form, isNew]);
  return form;
}
