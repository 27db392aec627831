import type { Feature } from '../../shared/feature';
import { DocumentsToRead } from './components/DocumentsToRead';
import { DownloadRefresher } from './components/DownloadRefresher';
import { BinMenuRow, DownloadsMenuRow } from './components/MenuRows';
import { SubcontractorDocuments } from './components/SubcontractorDocuments';
import { BinScreen } from './screens/BinScreen';
import { DocumentViewerScreen } from './screens/DocumentViewerScreen';
import { DownloadsScreen } from './screens/DownloadsScreen';
import { PortalDocuments } from './screens/PortalDocuments';
import { ReadersScreen } from './screens/ReadersScreen';
import { prefetchDocuments } from './services/document-reads';

export const documentFeature: Feature = {
  screens: {
    DocumentViewer: { component: DocumentViewerScreen },
    DocumentReaders: { component: ReadersScreen },
    DocumentBin: { component: BinScreen, withTabBar: true },
    Downloads: { component: DownloadsScreen, withTabBar: true },
  },
  portalTabs: { documents: PortalDocuments },
  slots: {
    background: DownloadRefresher,
    homeSections: DocumentsToRead,
    portalMenu: BinMenuRow,
    profileRows: DownloadsMenuRow,
    subcontractorSections: SubcontractorDocuments,
  },
  prefetch: prefetchDocuments,
};
