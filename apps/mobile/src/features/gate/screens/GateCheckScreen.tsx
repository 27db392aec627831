import type { Portal } from '@toeboard/contracts';
import { createRosterSearch, type GateRequest } from '@toeboard/shared';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { BackInterceptor } from '../../../navigation/BackInterceptor';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { usePortal, useRead, type ReadResult } from '../../../shared/api';
import { useDevice } from '../../../shared/device';
import type { ScreenProps } from '../../../shared/feature';
import { Button, IconButton, NotAllowedScreen, QueryScreen, Screen } from '../../../shared/ui';
import { CardScanner } from '../components/CardScanner';
import { CheckResult } from '../components/CheckResult';
import { RosterStatus } from '../components/RosterStatus';
import { WorkerSearch } from '../components/WorkerSearch';
import { usePhotoPrefetch } from '../hooks/usePhotoPrefetch';
import { canCheckGate, defineRosterRead, type RosterCopy } from '../services/gate-api';

/** Socket events deliver changes. Polling covers a network that blocks the socket. */
const POLL_INTERVAL_MS = 5 * 60_000;
/** The previous card is often still in view when the camera resumes. */
const RESCAN_DELAY_MS = 2000;

const METHODS = {
  card: { icon: 'maximize', label: 'Scan a card', nextLabel: 'Scan next', otherMethod: 'name' },
  name: { icon: 'search', label: 'Search by name', nextLabel: 'Search next', otherMethod: 'card' },
} as const;

interface GateProps {
  portal: Portal;
  copy: RosterCopy;
  rosterQuery: ReadResult<RosterCopy>;
}

function Gate({ portal, copy, rosterQuery }: GateProps): ReactNode {
  const navigation = useAppNavigation();
  const [method, setMethod] = useState<GateRequest['method']>('card');
  const [request, setRequest] = useState<GateRequest>();
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const ignoredScan = useRef({ code: '', until: 0 });
  const searchRoster = useMemo(() => createRosterSearch(copy.roster), [copy.roster]);
  usePhotoPrefetch(copy.roster);

  function startNextCheck(nextMethod: GateRequest['method']): void {
    if (request?.method === 'card') {
      ignoredScan.current = { code: request.code, until: performance.now() + RESCAN_DELAY_MS };
    }
    if (nextMethod === 'card') setIsCameraDenied(false);
    setRequest(undefined);
    setMethod(nextMethod);
  }

  function handleCode(code: string): void {
    const ignored = ignoredScan.current;
    if (code === ignored.code && performance.now() < ignored.until) return;
    // The camera can report a second card before it unmounts.
    setRequest((current) => current ?? { method: 'card', code });
  }

  function handleCameraDenied(): void {
    setIsCameraDenied(true);
    setMethod('name');
  }

  function renderBody(): ReactNode {
    if (request) {
      return (
        <CheckResult
          portalId={portal.id}
          request={request}
          copy={copy}
          onTimeout={() => startNextCheck(method)}
        />
      );
    }
    if (method === 'card') return <CardScanner onCode={handleCode} onDenied={handleCameraDenied} />;
    return (
      <WorkerSearch
        rosterQuery={rosterQuery}
        isCameraDenied={isCameraDenied}
        searchRoster={searchRoster}
        onSelect={(workerId) => setRequest({ method: 'name', workerId })}
      />
    );
  }

  const { icon, nextLabel, otherMethod } = METHODS[method];
  const switchMethodProps = {
    icon: METHODS[otherMethod].icon,
    label: METHODS[otherMethod].label,
    onPress: (): void => startNextCheck(otherMethod),
  };

  return (
    <Screen
      narrow
      title="Gate check"
      subtitle={portal.name}
      actions={
        request ? (
          <IconButton {...switchMethodProps} />
        ) : (
          <IconButton
            icon="list"
            label="Gate log"
            onPress={() => navigation.navigate('GateLog', { portalId: portal.id })}
          />
        )
      }
      footer={
        <>
          <RosterStatus copy={copy} compact={request !== undefined} />
          {request ? (
            <Button icon={icon} label={nextLabel} onPress={() => startNextCheck(method)} />
          ) : (
            <Button variant="secondary" {...switchMethodProps} />
          )}
        </>
      }
    >
      <BackInterceptor isActive={request !== undefined} onBack={() => startNextCheck(method)} />
      {renderBody()}
    </Screen>
  );
}

function RosterLoader({ portal }: { portal: Portal }): ReactNode {
  const { store } = useDevice();
  const rosterQuery = useRead(defineRosterRead(portal.id, store), { pollMs: POLL_INTERVAL_MS });
  return (
    <QueryScreen query={rosterQuery} title="Gate check">
      {(copy) => <Gate portal={portal} copy={copy} rosterQuery={rosterQuery} />}
    </QueryScreen>
  );
}

export function GateCheckScreen({ route }: ScreenProps<'GateCheck'>): ReactNode {
  return (
    <QueryScreen query={usePortal(route.params.portalId)} title="Gate check">
      {(portal) =>
        canCheckGate(portal) ? (
          <RosterLoader key={portal.id} portal={portal} />
        ) : (
          <NotAllowedScreen
            title="Gate check"
            heading="No gate check here"
            message="It is for the staff of an active portal that tracks subcontractors."
          />
        )
      }
    </QueryScreen>
  );
}
