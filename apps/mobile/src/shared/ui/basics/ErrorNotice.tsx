import type { ReactNode } from 'react';
import { UNREACHABLE } from '../error-message';
import { Notice } from './Notice';

/** Shows a failed action. Retry is offered only when the server was unreachable. */
export function ErrorNotice({ message, onRetry }: { message: string; onRetry(): void }): ReactNode {
  const action = message === UNREACHABLE ? { label: 'Retry', onPress: onRetry } : undefined;
  return <Notice tone="danger" message={message} action={action} />;
}
