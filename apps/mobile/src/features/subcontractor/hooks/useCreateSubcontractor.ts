import {
  KNOWN_COMPANY_CODE,
  type CreateSubcontractor,
  type KnownCompany,
  type Subcontractor,
} from '@toeboard/contracts';
import { nameKey } from '@toeboard/shared';
import { ApiError, useApi, useWrite } from '../../../shared/api';
import { useConfirm } from '../../../shared/ui';
import { searchKnownCompanies } from '../services/subcontractor-reads';
import { createSubcontractor } from '../services/subcontractor-writes';

/** Returns a function that adds a subcontractor. It asks before it links a name that the organization knows. */
export function useCreateSubcontractor(
  portalId: string,
): (input: CreateSubcontractor) => Promise<Subcontractor> {
  const api = useApi();
  const confirm = useConfirm();
  const creation = useWrite(createSubcontractor, ['subcontractor']);

  async function confirmKnownCompany(companyName: string): Promise<KnownCompany | undefined> {
    const { items } = await searchKnownCompanies(api, portalId, companyName);
    const company = items.find(({ name }) => nameKey(name) === nameKey(companyName));
    if (!company) return undefined;
    const description = company.trade ? `${company.name} (${company.trade})` : company.name;
    const isConfirmed = await confirm({
      title: 'Is this the same company?',
      message: `Your organization already knows ${description}. If it is the same company, its saved details and qualifications come with it.`,
      confirmLabel: 'Yes, add it',
      cancelLabel: 'No, change the name',
    });
    return isConfirmed ? company : undefined;
  }

  return async (input) => {
    try {
      return await creation.mutateAsync({ ...input, portalId });
    } catch (error) {
      const isKnownName = error instanceof ApiError && error.code === KNOWN_COMPANY_CODE;
      const company = isKnownName ? await confirmKnownCompany(input.companyName) : undefined;
      if (!company) throw error;
      return creation.mutateAsync({ ...input, portalId, companyId: company.id });
    }
  };
}
