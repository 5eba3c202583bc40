export { createApiClient } from "./api-client.js";
export { ApiError } from "./api-error.js";
export { PROTOCOL_LIMITS } from "./protocol-limits.js";
export { createRealtimeSocket } from "./realtime-socket.js";
