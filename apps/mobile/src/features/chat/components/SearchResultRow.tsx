import type { MessageSearchResult } from '@toeboard/contracts';
import { joinDetails } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { usePortals } from '../../../shared/api';
import { Row, Text } from '../../../shared/ui';
import { formatSnippet } from '../services/message-format';
import { SentAt } from './SentAt';

interface SearchResultRowProps {
  result: MessageSearchResult;
  query: string;
}

/** A search result that opens its message, in the thread if it is a reply. */
export function SearchResultRow({ result, query }: SearchResultRowProps): ReactNode {
  const navigation = useAppNavigation();
  const { id: messageId, channelId, parentId } = result;
  const portal = usePortals().data?.find(({ id }) => id === result.portalId);

  function openMessage(): void {
    if (parentId) navigation.navigate('Thread', { channelId, parentId, messageId });
    else navigation.navigate('Channel', { channelId, messageId });
  }

  return (
    <Row
      title={result.authorName}
      subtitle={joinDetails([`# ${result.channelName}`, portal?.name])}
      indicator={<SentAt instant={result.createdAt} color="muted" />}
      onPress={openMessage}
    >
      <Text variant="detail" numberOfLines={3}>
        {formatSnippet(result, query)}
      </Text>
    </Row>
  );
}
