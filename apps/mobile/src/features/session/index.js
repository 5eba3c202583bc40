export { PLAN_LIMITS } from "./plan.js";
export {
  getApiClient,
  getSession,
  startSession,
  usePlan,
  useSession,
} from "./session-instance.js";
