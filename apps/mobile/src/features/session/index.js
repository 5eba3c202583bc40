export { PLAN_LIMITS } from "./plan.js";
export {
  getApiClient,
  getSession,
  resumeAccountDeletion,
  startSession,
  usePlan,
  useSession,
} from "./session-instance.js";
