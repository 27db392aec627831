import type { RenewalItem } from '@toeboard/contracts';
import { LINK_LIFETIME_DAYS } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useWrite } from '../../../shared/api';
import { Button, ErrorNotice, Sheet, Text, useToast, type SheetControl } from '../../../shared/ui';
import { requestRenewal } from '../services/renewal-api';
import { ItemList } from './ItemList';

interface RequestRenewalSheetProps extends SheetControl {
  subcontractorId: string;
  email: string;
  items: readonly RenewalItem[];
}

/** Shows what the e-mail will ask for before it is sent. */
export function RequestRenewalSheet({
  subcontractorId,
  email,
  items,
  ...sheet
}: RequestRenewalSheetProps): ReactNode {
  const toast = useToast();
  const request = useWrite(requestRenewal, ['renewal']);

  function sendRequest(): void {
    request.mutate(subcontractorId, {
      onSuccess(sent) {
        sheet.onClose();
        toast.show(`Request sent to ${sent.email}`);
      },
    });
  }

  return (
    <Sheet
      {...sheet}
      needsConnection
      title="Request renewal"
      subtitle={`To ${email}`}
      footer={
        <>
          {request.error && <ErrorNotice message={request.error.message} onRetry={sendRequest} />}
          <Button
            haptic
            icon="send"
            label="Send request"
            busy={request.isPending || request.isSuccess}
            onPress={sendRequest}
          />
        </>
      }
    >
      <ItemList items={items} initialRowCount={5} />
      <Text variant="detail" color="muted">
        {`They upload through a link that needs no account and works for ${LINK_LIFETIME_DAYS} days.`}
      </Text>
    </Sheet>
  );
}
