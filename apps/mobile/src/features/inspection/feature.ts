import type { Feature } from '../../shared/feature';
import { HomeDrafts } from './components/DraftList';
import { PortalInspections } from './components/PortalInspections';
import { SubcontractorInspections } from './components/SubcontractorInspections';
import { TemplatesRow } from './components/template/TemplatesRow';
import { CorrectiveActionsScreen } from './screens/CorrectiveActionsScreen';
import { InspectionScreen } from './screens/InspectionScreen';
import { StartInspectionScreen } from './screens/StartInspectionScreen';
import { TemplateFormScreen } from './screens/TemplateFormScreen';
import { TemplatesScreen } from './screens/TemplatesScreen';
import { TrendsScreen } from './screens/TrendsScreen';
import { prefetchInspections } from './services/inspection-reads';

export const inspectionFeature: Feature = {
  screens: {
    Inspection: { component: InspectionScreen },
    StartInspection: { component: StartInspectionScreen },
    InspectionTrends: { component: TrendsScreen, withTabBar: true },
    CorrectiveActions: { component: CorrectiveActionsScreen, withTabBar: true },
    Templates: { component: TemplatesScreen, withTabBar: true, isAdminOnly: true },
    TemplateForm: { component: TemplateFormScreen, isAdminOnly: true },
  },
  portalTabs: { inspections: PortalInspections },
  slots: {
    adminRows: TemplatesRow,
    homeSections: HomeDrafts,
    subcontractorSections: SubcontractorInspections,
  },
  prefetch: prefetchInspections,
};
