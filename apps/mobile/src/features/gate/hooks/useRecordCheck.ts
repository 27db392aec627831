import { MAX_GATE_REASONS } from '@toeboard/contracts';
import {
  GATE_OUTCOME_LABELS,
  type GateContext,
  type GateDecision,
  type GateRequest,
} from '@toeboard/shared';
import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useQueue } from '../../../shared/offline';
import { useMe, useSession } from '../../../shared/session';
import { triggerHaptic, useToast } from '../../../shared/ui';
import { recordCheckWrite } from '../services/gate-api';

/** Announces and logs a check on mount, and again if newer data changes its outcome while it is shown. */
export function useRecordCheck(
  portalId: string,
  { method }: GateRequest,
  context: GateContext,
  { outcome, reasons, entry }: GateDecision,
): void {
  const queue = useQueue();
  const toast = useToast();
  const { displayName } = useMe();
  const { isOnline } = useSession();

  const recordCheck = useEffectEvent(() => {
    triggerHaptic(outcome === 'cleared' ? 'success' : 'error');
    AccessibilityInfo.announceForAccessibility(GATE_OUTCOME_LABELS[outcome]);
    try {
      queue.enqueue(recordCheckWrite, {
        id: queue.newId(),
        portalId,
        workerId: entry?.worker.id ?? null,
        workerName: entry?.worker.name ?? null,
        companyName: entry?.company.name ?? null,
        checkerName: displayName,
        method,
        outcome,
        reasons: reasons.slice(0, MAX_GATE_REASONS),
        checkedAt: new Date().toISOString(),
        rosterGeneratedAt: context.generatedAt,
        wasOffline: !isOnline,
      });
    } catch (error) {
      toast.error(error);
    }
  });

  useEffect(() => recordCheck(), [outcome]);
}
