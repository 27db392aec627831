import type { Holder, QualificationType, Requirement, Trade, Waiver } from '@toeboard/contracts';
import { nameKey } from '../text';
import { mergeCover, type DatedRecord } from './cover';

export type TypeRule = Omit<QualificationType, 'orgId' | 'expires'>;

/** An organization's types and trades, current or rebuilt for a past date. */
export interface RequirementRules {
  types: readonly TypeRule[];
  trades: readonly Trade[];
}

/** A company or a worker on one portal. */
interface HolderContext {
  heldBy: Holder;
  portalId: string;
  trade: string | null;
}

/** Indexes the rules once, and returns a function that selects the types required of a holder. */
export function createRequiredTypeSelector({
  types,
  trades,
}: RequirementRules): (holder: HolderContext) => TypeRule[] {
  const required = types.filter((type) => type.required);
  const tradeIdByName = new Map(trades.map(({ id, name }) => [nameKey(name), id]));

  return ({ heldBy, portalId, trade }) => {
    // A blank or unlisted trade requires every trade's types, so that a typo never clears anyone.
    const tradeId = tradeIdByName.get(nameKey(trade ?? ''));
    return required.filter(
      (type) =>
        type.heldBy === heldBy &&
        (type.portalIds.length === 0 || type.portalIds.includes(portalId)) &&
        (type.tradeIds.length === 0 || !tradeId || type.tradeIds.includes(tradeId)),
    );
  };
}

/** Combines `requiredTypes` with one holder's `records` and `waivers`. The result is independent of the date. */
export function buildRequirements(
  requiredTypes: readonly TypeRule[],
  records: readonly (DatedRecord & { typeId: string })[],
  waivers: readonly Pick<Waiver, 'typeId' | 'until'>[] = [],
): Requirement[] {
  return requiredTypes.map(({ id, name, warnDays }) => {
    const cover = mergeCover(records.filter(({ typeId }) => typeId === id));
    const waiver = waivers.find(({ typeId }) => typeId === id);
    return { typeId: id, name, warnDays, cover, ...(waiver && { waivedUntil: waiver.until }) };
  });
}
