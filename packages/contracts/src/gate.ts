import { z } from 'zod';
import { requirementSchema, suspensionSchema } from './compliance';
import { idSchema, instantSchema, optionalText } from './fields';
import { searchPageQuerySchema } from './page';
import { workerSchema } from './worker';

export const MAX_ROSTER_WORKERS = 25_000;

const rosterWorkerSchema = workerSchema
  .pick({ id: true, name: true, trade: true, cardId: true, removedAt: true })
  .extend({
    photoKey: idSchema.nullable(),
    withdrawnCardIds: z.array(idSchema),
    /** The cover of each of the roster's `types`, by index. Null where the type is not required. */
    covers: z.array(requirementSchema.shape.cover.nullable()),
  });
export type RosterWorker = z.infer<typeof rosterWorkerSchema>;

const rosterCompanySchema = z.object({
  subcontractorId: idSchema,
  name: z.string(),
  requirements: z.array(requirementSchema),
  suspension: suspensionSchema.nullable(),
  workers: z.array(rosterWorkerSchema),
});
export type RosterCompany = z.infer<typeof rosterCompanySchema>;

/** Everything that a device needs to check any worker of one portal, on any date. */
const rosterSchema = z.object({
  types: z.array(requirementSchema.pick({ typeId: true, name: true, warnDays: true })),
  companies: z.array(rosterCompanySchema),
});
export type Roster = z.infer<typeof rosterSchema>;

export const rosterQuerySchema = z.object({ knownVersion: z.string().max(100).optional() });
export type RosterQuery = z.infer<typeof rosterQuerySchema>;

export const rosterResponseSchema = z.object({
  /** The server's time. The roster reflects every change that was committed before it. */
  generatedAt: instantSchema,
  version: z.string(),
  /** Null if `version` equals the request's `knownVersion`. */
  roster: rosterSchema.nullable(),
});
export type RosterResponse = z.infer<typeof rosterResponseSchema>;

export const gateOutcomeSchema = z.enum(['cleared', 'not_cleared', 'cannot_confirm']);
export type GateOutcome = z.infer<typeof gateOutcomeSchema>;

export const gateMethodSchema = z.enum(['card', 'name']);

export const MAX_GATE_REASONS = 20;

/** What a device showed at the gate. The server records it without evaluating it again. */
export const createGateCheckSchema = z.object({
  id: idSchema.optional(),
  /** Null for an unknown card. */
  workerId: idSchema.nullable(),
  method: gateMethodSchema,
  outcome: gateOutcomeSchema,
  reasons: z.array(optionalText(1000)).max(MAX_GATE_REASONS),
  checkedAt: instantSchema,
  rosterGeneratedAt: instantSchema,
  wasOffline: z.boolean(),
});
export type CreateGateCheck = z.infer<typeof createGateCheckSchema>;

export const gateCheckSchema = createGateCheckSchema.extend({
  id: idSchema,
  /** The names when the check was received. Null for an unknown card. */
  workerName: z.string().nullable(),
  companyName: z.string().nullable(),
  checkerName: z.string(),
});
export type GateCheck = z.infer<typeof gateCheckSchema>;

export const gateCheckQuerySchema = searchPageQuerySchema.extend({
  outcome: gateOutcomeSchema.optional(),
});
export type GateCheckQuery = z.infer<typeof gateCheckQuerySchema>;
