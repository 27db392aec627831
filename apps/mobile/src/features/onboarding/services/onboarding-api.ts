import type { Onboarding } from '@toeboard/contracts';
import { defineRead, type Api } from '../../../shared/api';
import {
  createType,
  type TypeInput,
} from '../../qualification-type/services/qualification-type-writes';

const ROUTE = '/onboarding';

export const onboardingRead = defineRead<Onboarding>(
  ['organization', 'qualificationType', 'portal', 'subcontractor'],
  ROUTE,
  {
    // `isFinished` never reverts, so a device that has seen it sends no further request.
    async load(api, getPrevious) {
      const previous = await getPrevious();
      return previous?.isFinished ? previous : api.get(ROUTE);
    },
  },
);

export function dismissOnboarding(api: Api): Promise<void> {
  return api.post(`${ROUTE}/dismiss`);
}

export async function saveTypes(api: Api, types: readonly TypeInput[]): Promise<void> {
  for (const type of types) await createType(api, type);
}
