export { MentionComposer } from './components/MentionComposer';
export { MentionText } from './components/MentionText';
export { EMPTY_MENTION_DRAFT, type MentionDraft } from './services/mention-draft';
export type { MentionSource } from './services/mention-reads';
