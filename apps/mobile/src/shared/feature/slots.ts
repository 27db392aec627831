import type { Portal } from '@toeboard/contracts';
import type { ReactNode } from 'react';

type NoProps = Record<never, never>;

/** Places on one feature's screen that other features fill, and the props they get there. */
export interface Slots {
  /** In place of any screen that is not public, until the person has got past each step. */
  signedOut: NoProps;
  needsName: NoProps;
  needsOrganization: NoProps;
  /** Mounted for as long as someone works in an organization: listeners and overlays. */
  background: NoProps;
  /** Under the header of every screen. */
  banner: { needsConnection?: boolean };
  /** Round buttons in the home tab's header. */
  homeActions: NoProps;
  /** Above the portal cards. */
  homeSections: NoProps;
  /** Rows in Profile for everyone. */
  profileRows: NoProps;
  /** Rows in Profile for admins. */
  adminRows: NoProps;
  /** Rows in a portal's "more" sheet. */
  portalMenu: { portal: Portal; close(): void };
  /** Row groups in the same sheet, below its actions. */
  portalSettings: { portal: Portal };
  /** Controls beside the search box of a portal's subcontractors. */
  subcontractorTools: { portal: Portal };
  /** Replaces the list of subcontractors in a wide window. It must render `viewSwitch`. */
  subcontractorMatrix: { portal: Portal; viewSwitch: ReactNode };
  /** Buttons in the status card of a subcontractor. */
  subcontractorActions: { portal: Portal; subcontractorId: string };
  /** Sections under a subcontractor's qualifications. */
  subcontractorSections: { portal: Portal; subcontractorId: string };
}
