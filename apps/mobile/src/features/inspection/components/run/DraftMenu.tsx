import type { Portal } from '@toeboard/contracts';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../../navigation/useAppNavigation';
import { useDraftRecordStore } from '../../../../shared/offline';
import {
  FormSheet,
  IconButton,
  useActionSheet,
  useConfirm,
  useDialog,
  useZodForm,
  type SheetControl,
} from '../../../../shared/ui';
import { useDerivedFields } from '../../../task/hooks/useDerivedFields';
import { useDiscardUploads } from '../../hooks/useDiscardUploads';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { listPhotoKeys, type InspectionDraft } from '../../services/inspection-draft';
import { DetailsFields, detailsFormSchema, type DetailsFormValues } from '../DetailsFields';

interface DraftMenuProps {
  draft: InspectionDraft;
  portal: Portal;
}

function DetailsSheet({ draft, portal, ...sheet }: DraftMenuProps & SheetControl): ReactNode {
  const editor = useDraftEditor(draft.id);
  const deriveFields = useDerivedFields(portal.id);
  const form = useZodForm(detailsFormSchema, detailsFormSchema.parse(draft));

  async function saveDetails({ location, subcontractorId }: DetailsFormValues): Promise<void> {
    const { companyName = null } = await deriveFields({ subcontractorId });
    editor.updateDraft({ location, subcontractorId, companyName });
  }

  return (
    <FormSheet
      {...sheet}
      worksOffline
      title="Details"
      form={form}
      submitLabel="Save"
      onSubmit={saveDetails}
    >
      <DetailsFields form={form} portal={portal} />
    </FormSheet>
  );
}

export function DraftMenu({ draft, portal }: DraftMenuProps): ReactNode {
  const navigation = useAppNavigation();
  const store = useDraftRecordStore<InspectionDraft>();
  const discardUploads = useDiscardUploads();
  const showActions = useActionSheet();
  const openDialog = useDialog();
  const confirm = useConfirm();

  const editDetails = (): Promise<unknown> =>
    openDialog((sheet) => <DetailsSheet {...sheet} draft={draft} portal={portal} />);

  async function discardDraft(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Discard this inspection?',
      message: 'Its answers, notes and photos are deleted for good.',
      confirmLabel: 'Discard',
      destructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    store.removeRecord(draft.id);
    discardUploads(listPhotoKeys(draft.answers));
  }

  return (
    <IconButton
      icon="more-horizontal"
      label="Inspection menu"
      onPress={() =>
        showActions({
          title: 'Saved on this device until you finish',
          actions: [
            { label: 'Change location or subcontractor', icon: 'edit-2', onPress: editDetails },
            {
              label: 'Discard inspection',
              icon: 'trash-2',
              destructive: true,
              onPress: discardDraft,
            },
          ],
        })
      }
    />
  );
}
