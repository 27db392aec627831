import type { Portal, Template } from '@toeboard/contracts';
import { can } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { usePortal, useRead } from '../../../shared/api';
import type { ScreenProps } from '../../../shared/feature';
import { useDraftRecordStore, useQueue } from '../../../shared/offline';
import { useMe } from '../../../shared/session';
import {
  EmptyState,
  FormScreen,
  NotAllowedScreen,
  PickerField,
  QueryScreen,
  RadioField,
  Screen,
  useZodForm,
} from '../../../shared/ui';
import { useDerivedFields } from '../../task/hooks/useDerivedFields';
import {
  DetailsFields,
  detailsFormSchema,
  type DetailsFormValues,
} from '../components/DetailsFields';
import { createDraft, type InspectionDraft } from '../services/inspection-draft';
import { templateList } from '../services/inspection-reads';
import { describeTemplate } from '../services/template-editing';

const TITLE = 'New inspection';
/** Above this count, templates are chosen in a searchable sheet. */
const MAX_INLINE_TEMPLATES = 5;

interface StartFormProps extends ScreenProps<'StartInspection'> {
  portal: Portal;
  templates: readonly Template[];
}

function StartForm({ portal, templates, route, navigation }: StartFormProps): ReactNode {
  const queue = useQueue();
  const store = useDraftRecordStore<InspectionDraft>();
  const deriveFields = useDerivedFields(portal.id);
  const form = useZodForm(detailsFormSchema, {
    templateId: '',
    location: '',
    subcontractorId: route.params.subcontractorId ?? null,
  });
  const TemplateField = templates.length > MAX_INLINE_TEMPLATES ? PickerField : RadioField;

  async function startInspection({ templateId, ...details }: DetailsFormValues): Promise<void> {
    const template = templates.find(({ id }) => id === templateId);
    if (!template) return form.setError('templateId', { message: 'That checklist was deleted' });
    const id = queue.newId();
    const { companyName = null } = await deriveFields(details);
    store.saveRecord(
      id,
      createDraft(template, { ...details, id, portalId: portal.id, companyName }),
    );
    navigation.replace('Inspection', { inspectionId: id });
  }

  return (
    <FormScreen
      worksOffline
      title={TITLE}
      subtitle={portal.name}
      form={form}
      submitLabel="Start"
      onSubmit={startInspection}
    >
      <TemplateField
        control={form.control}
        name="templateId"
        label="Checklist"
        options={templates.map((template) => ({
          value: template.id,
          label: template.name,
          detail: describeTemplate(template),
        }))}
      />
      <DetailsFields form={form} portal={portal} />
    </FormScreen>
  );
}

function NoTemplates(): ReactNode {
  const navigation = useAppNavigation();
  const isAdmin = useMe().orgRole === 'admin';
  return (
    <EmptyState
      icon="clipboard"
      title="No checklists yet"
      message={isAdmin ? 'An inspection starts from a checklist.' : 'Ask an admin to add one.'}
      action={
        isAdmin && {
          label: 'New checklist',
          icon: 'plus',
          onPress: () => navigation.navigate('TemplateForm'),
        }
      }
    />
  );
}

export function StartInspectionScreen(props: ScreenProps<'StartInspection'>): ReactNode {
  const portalQuery = usePortal(props.route.params.portalId);
  const templateQuery = useRead(templateList);

  function renderContent(portal: Portal, templates: readonly Template[]): ReactNode {
    const canInspect = portal.modules.includes('inspections') && can(portal, 'inspection.run');
    if (!canInspect) {
      return (
        <NotAllowedScreen
          title={TITLE}
          heading="You can't start an inspection"
          message="Managers and members inspect, in portals that have Inspections turned on."
        />
      );
    }
    if (templates.length > 0) return <StartForm {...props} portal={portal} templates={templates} />;
    return (
      <Screen scroll title={TITLE}>
        <NoTemplates />
      </Screen>
    );
  }

  return (
    <QueryScreen query={portalQuery} title={TITLE}>
      {(portal) => (
        <QueryScreen query={templateQuery} title={TITLE}>
          {(templates) => renderContent(portal, templates)}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
