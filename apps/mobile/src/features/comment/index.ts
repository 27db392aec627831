export { CommentComposer } from './components/CommentComposer';
export { CommentThread } from './components/CommentThread';
export { defineCommentList, type CommentTarget } from './services/comment-api';
