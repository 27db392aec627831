import type { Feature } from '../../shared/feature';
import { DataExportRow } from './components/DataExportRow';

export const accountFeature: Feature = { slots: { adminRows: DataExportRow } };
