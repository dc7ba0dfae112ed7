import { accountRoutes } from './accounts/routes.js';
import { certificateRoutes } from './certificates/routes.js';
import { companyRoutes } from './companies/routes.js';
import { consultationRoutes } from './consultation/routes.js';
import { demoRoutes } from './demo/routes.js';
import { documentRoutes } from './documents/routes.js';
import { eventRoutes } from './events/routes.js';
import { feedRoutes } from './feed/routes.js';
import { fileRoutes } from './files/routes.js';
import { hostRoutes } from './host/routes.js';
import { memberRoutes } from './members/routes.js';
import { planRoutes } from './plans/routes.js';
import { readingRoutes } from './reading/routes.js';
import { sharingRoutes } from './sharing/routes.js';
import { syncRoutes } from './sync/routes.js';

/** The whole API. Each entry carries its access rule and schemas; see http/mountRoute.js. */
export const routes = [
  ...hostRoutes,
  ...accountRoutes,
  ...companyRoutes,
  ...memberRoutes,
  ...planRoutes,
  ...demoRoutes,
  ...readingRoutes,
  ...documentRoutes,
  ...certificateRoutes,
  ...consultationRoutes,
  ...eventRoutes,
  ...feedRoutes,
  ...fileRoutes,
  ...sharingRoutes,
  ...syncRoutes,
];
