export { AdBanner } from "./AdBanner.js";
export { SubscriptionScreen } from "./SubscriptionScreen.js";
