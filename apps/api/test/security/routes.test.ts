import { beforeAll, describe, expect, it } from 'vitest';
import { setUpServer } from '../support/source-server';
import { createFixture } from './fixture';
import { listRoutes } from './support/app-routes';
import { SIGNED_IN, type SignedInPerson } from './support/people';
import { extractJsonText } from './support/response-text';
import { getExpectedOutcome, getOutcome, runRow, type CallResult } from './support/run-row';
import { ACCESS_TABLE } from './table';
import { EVENT_TABLE } from './table/events';
import { getRowName, type AccessRow } from './table/row';

const server = await setUpServer();
const fixture = await createFixture(server);
const { markers, sockets, users } = fixture;
const resultsByRow = new Map<AccessRow, Promise<CallResult[]>>();

/** Runs `row` once, for whichever test needs it first. */
function getResults(row: AccessRow): Promise<CallResult[]> {
  const results = resultsByRow.get(row) ?? runRow(row, fixture);
  resultsByRow.set(row, results);
  return results;
}

function getEventText(person: SignedInPerson): string {
  return extractJsonText(sockets[person].events);
}

/** A contact also receives the mail to their company's address. */
function getMailText(person: SignedInPerson): string {
  const addresses = [users[person].email];
  if (person === 'contact') addresses.push(fixture.company.contactEmail);
  if (person === 'otherContact') addresses.push(fixture.otherCompany.contactEmail);
  const mails = server.inbox.mails.slice(person === 'removed' ? fixture.mailCountAtRemoval : 0);
  return extractJsonText(mails.filter(({ to }) => addresses.includes(to)));
}

describe('the access table', () => {
  it('has a row for each route and socket event of the running app, and no other', () => {
    const tableRoutes = new Set(ACCESS_TABLE.map(({ route }) => route));
    expect([...tableRoutes].sort()).toEqual(listRoutes(server.app).sort());
  });
});

describe.each(ACCESS_TABLE.map((row) => [getRowName(row), row] as const))('%s', (_, row) => {
  it('succeeds only for the allowed people', async () => {
    for (const { person, response } of await getResults(row)) {
      const message = `${person} got ${response.text.slice(0, 200)}`;
      expect.soft(getOutcome(response), message).toBe(getExpectedOutcome(row, person));
    }
  });

  it('reveals nothing that is hidden from its caller', async () => {
    for (const { person, response, missingResponse = response } of await getResults(row)) {
      expect.soft(response, person).toEqual(missingResponse);
      expect
        .soft(markers.findLeaks(row.credentialOwner ?? person, response.text), person)
        .toEqual([]);
    }
  });
});

describe.each(Object.entries(EVENT_TABLE))('the event %s', (eventName, rows) => {
  it.each(rows)(
    'reaches only its recipients after $cause',
    async ({ recipients, triggerEvent }) => {
      await fixture.flushSockets();
      const countEvents = (person: SignedInPerson) => sockets[person].getPayloads(eventName).length;
      const previousCounts = SIGNED_IN.map(countEvents);
      await triggerEvent(fixture);
      await fixture.flushSockets();
      const receivers = SIGNED_IN.filter(
        (person, index) => countEvents(person) !== previousCounts[index],
      );
      expect(new Set(receivers)).toEqual(new Set(recipients));
    },
  );
});

describe('after every row, the next daily run and its e-mails', () => {
  const allResults: CallResult[] = [];

  beforeAll(async () => {
    for (const row of ACCESS_TABLE) {
      if (!row.credentialOwner) allResults.push(...(await getResults(row)));
    }
    server.clock.advanceTime({ days: 5 });
    await server.runPeriodicJobs();
    server.clock.advanceTime({ minutes: 11 });
    await server.runPeriodicJobs();
    await fixture.flushSockets();
  }, 300_000);

  it.each(SIGNED_IN)('no socket event has shown %s a hidden marker', (person) => {
    expect(markers.findLeaks(person, getEventText(person))).toEqual([]);
  });

  it.each(SIGNED_IN)('no e-mail has shown %s a hidden marker', (person) => {
    expect(markers.findLeaks(person, getMailText(person))).toEqual([]);
  });

  it.each([
    ['a socket event', getEventText],
    ['an e-mail', getMailText],
  ])('%s has shown the client their own task', (_, getText) => {
    const descriptions = markers
      .findMarkers(getText('client'))
      .map(({ description }) => description);
    expect(descriptions).toContain('title of the client task');
  });

  it.each(SIGNED_IN)('responses have shown %s every marker that they may read', (person) => {
    const texts = allResults
      .filter((result) => result.person === person)
      .map(({ response }) => response.text);
    const shownMarkers = markers.findMarkers(texts.join('\n'));
    const unseen = markers.textMarkers.filter(
      (marker) => marker.readers.includes(person) && !shownMarkers.includes(marker),
    );
    expect(unseen.map(({ description }) => description)).toEqual([]);
  });
});
