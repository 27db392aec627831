import type { Feature } from '../../shared/feature';
import { OrganizationAdminRows, OrganizationRow } from './components/OrganizationRows';
import { WaitingInviteNotice } from './components/WaitingInviteNotice';
import { FirstOrganizationScreen } from './screens/FirstOrganizationScreen';
import { NewOrganizationScreen } from './screens/NewOrganizationScreen';
import { OrganizationSettingsScreen } from './screens/OrganizationSettingsScreen';
import { PeopleScreen } from './screens/PeopleScreen';

export const organizationFeature: Feature = {
  screens: {
    NewOrganization: { component: NewOrganizationScreen },
    OrganizationSettings: { component: OrganizationSettingsScreen, isAdminOnly: true },
    OrganizationPeople: { component: PeopleScreen, withTabBar: true, isAdminOnly: true },
  },
  slots: {
    needsOrganization: FirstOrganizationScreen,
    homeSections: WaitingInviteNotice,
    profileRows: OrganizationRow,
    adminRows: OrganizationAdminRows,
  },
};
