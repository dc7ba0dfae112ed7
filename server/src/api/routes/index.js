import { accountRoutes } from './accounts.js';
import { certificateRoutes } from './certificates.js';
import { companyRoutes } from './companies.js';
import { consultationRoutes } from './consultation.js';
import { demoRoutes } from './demo.js';
import { dockRoutes } from './dock.js';
import { documentRoutes } from './documents.js';
import { eventRoutes } from './events.js';
import { feedRoutes } from './feed.js';
import { fileRoutes } from './files.js';
import { healthRoutes } from './health.js';
import { listingRoutes } from './listing.js';
import { memberRoutes } from './members.js';
import { planRoutes } from './plans.js';
import { extractionRoutes } from './extraction.js';
import { sharingRoutes } from './sharing.js';
import { syncRoutes } from './sync.js';

/** The whole API. Each entry carries its access rule and schemas; see ../http/mountRoute.js. */
export const routes = [
  ...healthRoutes,
  ...accountRoutes,
  ...companyRoutes,
  ...memberRoutes,
  ...planRoutes,
  ...demoRoutes,
  ...extractionRoutes,
  ...listingRoutes,
  ...documentRoutes,
  ...dockRoutes,
  ...certificateRoutes,
  ...consultationRoutes,
  ...eventRoutes,
  ...feedRoutes,
  ...fileRoutes,
  ...sharingRoutes,
  ...syncRoutes,
];
