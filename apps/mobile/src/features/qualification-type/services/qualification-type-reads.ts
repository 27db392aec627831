import type { QualificationType, Trade } from '@toeboard/contracts';
import { defineFullList } from '../../../shared/api';

export const qualificationTypeList = defineFullList<QualificationType>(
  'qualificationType',
  '/qualification-types',
);

export const tradeList = defineFullList<Trade>('trade', '/trades');
