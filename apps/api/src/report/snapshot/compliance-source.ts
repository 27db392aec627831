import type { Holder, Qualification, Requirement, Subcontractor } from '@toeboard/contracts';
import type { DatedRecord, RequirementRules } from '@toeboard/shared';

export type SubcontractorState = Pick<
  Subcontractor,
  'id' | 'portalId' | 'companyId' | 'companyName' | 'trade' | 'waivers' | 'suspension'
>;

export interface WorkerState {
  id: string;
  companyId: string;
  name: string;
  trade: string | null;
}

export type ApprovedRecord = DatedRecord & {
  /** The id of the worker who holds it, or else of the company. */
  holderId: string;
  typeId: string;
};

/** The inputs of the compliance rule at one point in time. */
export interface ComplianceSource {
  loadRules(): Promise<RequirementRules>;
  /** Loads the visible subcontractors, or only the one with `id`. The other methods check no access. */
  loadSubcontractors(id: string | undefined): Promise<SubcontractorState[]>;
  loadWorkers(companyIds: readonly string[]): Promise<WorkerState[]>;
  loadApprovedRecords(companyIds: readonly string[], holder: Holder): Promise<ApprovedRecord[]>;
  /** Loads companies' requirements by subcontractor id, if the source stores them ready-made. */
  loadStoredRequirements?(ids: readonly string[]): Promise<Map<string, Requirement[]>>;
  /** Returns the current `records` that existed at that time, as they were then. */
  restoreRecords(records: Qualification[]): Promise<Qualification[]>;
}
