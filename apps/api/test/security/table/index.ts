import { ACCOUNT_ROWS } from './account';
import { CHAT_ROWS } from './chat';
import { COMPLIANCE_ROWS } from './compliance';
import { DOCUMENT_ROWS } from './document';
import { INSPECTION_ROWS } from './inspection';
import { ORGANIZATION_ROWS } from './organization';
import { PORTAL_ROWS } from './portal';
import { RENEWAL_ROWS } from './renewal';
import { REPORT_ROWS } from './report';
import type { AccessRow } from './row';
import { TASK_ROWS } from './task';
import { WORKER_ROWS } from './worker';

export const ACCESS_TABLE: AccessRow[] = [
  ...ACCOUNT_ROWS,
  ...ORGANIZATION_ROWS,
  ...PORTAL_ROWS,
  ...COMPLIANCE_ROWS,
  ...RENEWAL_ROWS,
  ...WORKER_ROWS,
  ...REPORT_ROWS,
  ...DOCUMENT_ROWS,
  ...TASK_ROWS,
  ...CHAT_ROWS,
  ...INSPECTION_ROWS,
];
