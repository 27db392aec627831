import { evaluateCompliance, type ComplianceSubject, type Evaluation } from '@toeboard/shared';
import { useToday } from '../../../shared/session';

/** Evaluates `subject` for the current date, so that a cached status stays correct offline. */
export function useEvaluation(subject: ComplianceSubject): Evaluation {
  return evaluateCompliance(subject, useToday());
}
