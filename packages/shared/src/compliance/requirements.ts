import type { Holder, QualificationType, Requirement, Trade, Waiver } from '@toeboard/contracts';
import { nameKey } from '../text';
import { coverOf, type DatedRecord } from './cover';

export type TypeRule = Omit<QualificationType, 'orgId' | 'expires'>;

/** What an organization asks for, today or on a past day. */
export interface Rulebook {
  types: readonly TypeRule[];
  trades: readonly Trade[];
}

/** A company or a worker on one portal. */
export interface Placement {
  heldBy: Holder;
  portalId: string;
  trade: string | null;
}

/** Reads a rulebook once, and gives the function that says which types a placement owes. */
export function typesOwedUnder({ types, trades }: Rulebook): (placement: Placement) => TypeRule[] {
  const required = types.filter((type) => type.required);
  const tradeIdByName = new Map(trades.map(({ id, name }) => [nameKey(name), id]));

  return ({ heldBy, portalId, trade }) => {
    // A blank or unlisted trade owes every trade's types, so that a typo never clears anyone.
    const tradeId = tradeIdByName.get(nameKey(trade ?? ''));
    return required.filter(
      (type) =>
        type.heldBy === heldBy &&
        (type.portalIds.length === 0 || type.portalIds.includes(portalId)) &&
        (type.tradeIds.length === 0 || !tradeId || type.tradeIds.includes(tradeId)),
    );
  };
}

/** Sets one holder's records and waivers against the types it owes. The result holds for any day. */
export function requirementsOf(
  owed: readonly TypeRule[],
  records: readonly (DatedRecord & { typeId: string })[],
  waivers: readonly Pick<Waiver, 'typeId' | 'until'>[] = [],
): Requirement[] {
  return owed.map(({ id, name, warnDays }) => {
    const cover = coverOf(records.filter(({ typeId }) => typeId === id));
    const waiver = waivers.find(({ typeId }) => typeId === id);
    return { typeId: id, name, warnDays, cover, ...(waiver && { waivedUntil: waiver.until }) };
  });
}
