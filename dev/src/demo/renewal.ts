import {
  ApiClient,
  buildSubmission,
  getLinkRoute,
  requestRenewal,
  type ReceivedMail,
} from '@toeboard/api/testing';
import type { RenewalLink, Subcontractor } from '@toeboard/contracts';
import { buildCertificatePdf } from './certificate';
import { backdateClock, getRelativeDate, type Demo } from './demo';

async function requestRenewalFrom(demo: Demo, companyName: string): Promise<ReceivedMail> {
  const { manager } = demo.users;
  const [subcontractor] = await manager.listAll<Subcontractor>(
    `/portals/${demo.portals.harbor.id}/subcontractors?q=${encodeURIComponent(companyName)}`,
  );
  if (!subcontractor) throw new Error(`Unknown companyName "${companyName}"`);
  return requestRenewal(demo.server, manager, subcontractor);
}

/** Submits a certificate for the first item of the link in `mail`. */
async function answerRequest(demo: Demo, mail: ReceivedMail): Promise<void> {
  const visitor = new ApiClient(demo.server.url);
  const route = getLinkRoute(mail);
  const { companyName, items } = await visitor.get<RenewalLink>(route);
  const [item] = items;
  if (!item) throw new Error(`The link for "${companyName}" has no items`);

  const values = {
    issuedOn: getRelativeDate(-8),
    expiresOn: getRelativeDate(356),
    number: 'AS-70412',
  };
  const content = await buildCertificatePdf({
    ...values,
    typeName: item.typeName,
    holderName: companyName,
  });
  const record = { ...values, typeId: item.typeId, workerId: item.workerId };
  await visitor.post(
    `${route}/submissions`,
    buildSubmission({ name: `${values.number}.pdf`, content }, [record]),
  );
}

export async function seedRenewals(demo: Demo): Promise<void> {
  backdateClock(demo.server, { days: 2 });
  await requestRenewalFrom(demo, 'Apex Scaffold');
  const mail = await requestRenewalFrom(demo, 'Orchard Demolition');

  backdateClock(demo.server, { hours: 2 });
  await answerRequest(demo, mail);
  await demo.users.manager.put(`/portals/${demo.portals.harbor.id}/chasing`, { isEnabled: true });
}
