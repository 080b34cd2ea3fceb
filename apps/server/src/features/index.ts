import { type ServerContext } from '../context';
import { type Api } from '../http/api';
import { attachmentRoutes } from './attachments/routes';
import { captureRoutes } from './capture/routes';
import { commentRoutes } from './comments/routes';
import { companyRoutes } from './companies/routes';
import { dayPlanRoutes } from './dayPlan/routes';
import { exportRoutes } from './exports/routes';
import { accountRoutes } from './identity/accountRoutes';
import { sessionRoutes } from './identity/sessionRoutes';
import { inputRequestRoutes } from './inputRequests/routes';
import { inviteRoutes } from './invites/routes';
import { memberRoutes } from './members/routes';
import { notificationRoutes } from './notifications/routes';
import { projectRoutes } from './projects/routes';
import { subscriptionRoutes } from './subscription/routes';
import { syncRoutes } from './sync/routes';
import { taskRoutes } from './tasks/routes';
import { timeEntryRoutes } from './timeEntries/routes';

export const FEATURE_ROUTES: ((api: Api, context: ServerContext) => void)[] = [
  sessionRoutes,
  accountRoutes,
  companyRoutes,
  syncRoutes,
  inviteRoutes,
  memberRoutes,
  projectRoutes,
  taskRoutes,
  captureRoutes,
  inputRequestRoutes,
  commentRoutes,
  timeEntryRoutes,
  notificationRoutes,
  subscriptionRoutes,
  exportRoutes,
  attachmentRoutes,
  dayPlanRoutes,
];
