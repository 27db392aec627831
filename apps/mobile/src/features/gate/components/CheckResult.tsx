import {
  decideGateCheck,
  GATE_OUTCOME_LABELS,
  type GateContext,
  type GateRequest,
} from '@toeboard/shared';
import { useEffect, useState, type ReactNode } from 'react';
import { makeStyles } from '../../../shared/theme';
import { Card, Icon, ScrollBody, Stack, Text } from '../../../shared/ui';
import { useGateContext } from '../hooks/useGateContext';
import { useRecordCheck } from '../hooks/useRecordCheck';
import type { RosterCopy } from '../services/gate-api';
import { OUTCOME_STYLES } from '../services/outcome-styles';
import { CheckDetails } from './CheckDetails';

/** A result that was left on the screen must not be mistaken for the next worker's. */
const RESULT_TIMEOUT_MS = 3 * 60_000;

interface CheckProps {
  portalId: string;
  request: GateRequest;
}

function Decision({
  portalId,
  request,
  context,
}: CheckProps & { context: GateContext }): ReactNode {
  const styles = useStyles();
  const decision = decideGateCheck(request, context);
  const { tone, icon } = OUTCOME_STYLES[decision.outcome];
  useRecordCheck(portalId, request, context, decision);

  return (
    <ScrollBody>
      <Stack>
        <Card tone={tone} style={styles.panel}>
          <Stack accessible role="alert" align="center" gap="sm">
            <Icon name={icon} size={72} color={tone} />
            <Text
              variant="display"
              color={tone}
              align="center"
              maxFontSizeMultiplier={1.3}
              style={styles.outcome}
            >
              {GATE_OUTCOME_LABELS[decision.outcome]}
            </Text>
            {decision.reasons.map((reason) => (
              <Text key={reason} align="center" style={styles.reason}>
                {reason}
              </Text>
            ))}
          </Stack>
        </Card>
        {decision.entry && <CheckDetails {...decision.entry} />}
      </Stack>
    </ScrollBody>
  );
}

/** One check. It is evaluated and logged on mount, and follows newer data until it times out. */
export function CheckResult({
  copy,
  onTimeout,
  ...props
}: CheckProps & { copy: RosterCopy; onTimeout(): void }): ReactNode {
  const context = useGateContext(copy);
  const [shownAt] = useState(context.now);
  const hasTimedOut = Math.abs(context.now - shownAt) > RESULT_TIMEOUT_MS;

  useEffect(() => {
    if (hasTimedOut) onTimeout();
  }, [hasTimedOut, onTimeout]);

  return hasTimedOut ? null : <Decision {...props} context={context} />;
}

const useStyles = makeStyles(({ radius, space }) => ({
  panel: { paddingVertical: space.xl, borderRadius: radius.lg },
  // Larger than the type scale, to be read at arm's length.
  outcome: { fontSize: 40, lineHeight: 46 },
  reason: { alignSelf: 'stretch', fontSize: 18, lineHeight: 25 },
}));
