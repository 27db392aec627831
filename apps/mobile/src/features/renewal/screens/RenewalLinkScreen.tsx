import type { RenewalItem } from '@toeboard/contracts';
import { counted, needsSubmission } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useResetToHome } from '../../../navigation/useResetToHome';
import type { ScreenProps } from '../../../shared/feature';
import { useSession } from '../../../shared/session';
import { BrandPage, Button, Notice, Skeleton, useDialog } from '../../../shared/ui';
import { ItemList } from '../components/ItemList';
import { SubmissionSheet } from '../components/SubmissionSheet';
import { useRenewalLink } from '../hooks/useRenewalLink';

export function RenewalLinkScreen({ route }: ScreenProps<'RenewalLink'>): ReactNode {
  const { query, sendSubmission } = useRenewalLink(route.params.token);
  const openDialog = useDialog();
  const resetToHome = useResetToHome();
  const exitButton = useSession().me && (
    <Button variant="link" label="Back to Toeboard" onPress={resetToHome} />
  );

  if (query.error?.isInaccessible) {
    return (
      <BrandPage
        title="This link no longer works"
        message="It has expired or was withdrawn. Use the link in the newest e-mail, or ask the sender for another."
      >
        {exitButton}
      </BrandPage>
    );
  }
  if (!query.data) {
    return (
      <BrandPage title="Upload documents" message="You need no account.">
        {query.error && !query.isFetching ? (
          <Notice
            tone="danger"
            message={query.error.message}
            action={{ label: 'Retry', onPress: () => query.refetch() }}
          />
        ) : (
          <Skeleton rows={2} />
        )}
        {exitButton}
      </BrandPage>
    );
  }

  const { organizationName, companyName, items } = query.data;
  const openItems = items.filter(needsSubmission);
  const [nextItem] = openItems;
  if (!nextItem) {
    return items.length > 0 ? (
      <BrandPage
        title="Thank you"
        message={`${organizationName} will review what you sent. You get an e-mail if anything is rejected.`}
      >
        <ItemList items={items} initialRowCount={20} />
        {exitButton}
      </BrandPage>
    ) : (
      <BrandPage
        title="Nothing left to send"
        message={`${organizationName} needs nothing more from ${companyName} through this link.`}
      >
        {exitButton}
      </BrandPage>
    );
  }

  function openForm(firstItem: RenewalItem): Promise<unknown> {
    return openDialog((sheet) => (
      <SubmissionSheet
        {...sheet}
        firstItem={firstItem}
        openItems={openItems}
        onSubmit={sendSubmission}
      />
    ));
  }

  return (
    <BrandPage
      title={`${counted(openItems.length, 'document')} to send`}
      message={`${organizationName} asks ${companyName} for a photo or PDF of each, with its dates.`}
    >
      <ItemList items={items} initialRowCount={20} onSelect={openForm} />
      <Button icon="upload" label="Upload a document" onPress={() => openForm(nextItem)} />
      {exitButton}
    </BrandPage>
  );
}
