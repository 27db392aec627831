import type { Feature } from '../../shared/feature';
import { CompanyReports } from './components/CompanyReports';
import { MatrixView } from './components/MatrixView';
import { AdminReportRows, PortalExportTool, PortalReportRows } from './components/ReportLinks';
import { OrganizationMatrixScreen, PortalMatrixScreen } from './screens/MatrixScreens';

export const reportFeature: Feature = {
  screens: {
    PortalMatrix: { component: PortalMatrixScreen },
    OrganizationMatrix: { component: OrganizationMatrixScreen, isAdminOnly: true },
  },
  slots: {
    adminRows: AdminReportRows,
    portalMenu: PortalReportRows,
    subcontractorTools: PortalExportTool,
    subcontractorMatrix: MatrixView,
    subcontractorSections: CompanyReports,
  },
};
