import type { Feature } from '../../shared/feature';
import { TeamsRow } from './components/TeamsRow';
import { TeamFormScreen } from './screens/TeamFormScreen';
import { TeamsScreen } from './screens/TeamsScreen';
import { teamList } from './services/team-api';

export const teamFeature: Feature = {
  screens: {
    Teams: { component: TeamsScreen, withTabBar: true, isAdminOnly: true },
    TeamForm: { component: TeamFormScreen, isAdminOnly: true },
  },
  slots: { adminRows: TeamsRow },
  prefetch: ({ prefetchRead }) => prefetchRead(teamList),
};
