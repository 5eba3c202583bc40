/** @import { components } from "./schema.js" */
/** @typedef {components["schemas"]["User"]} User */

/** Sign-in, the user's own account, plans and tickets. */
export function createAccountMethods({ request }) {
  const postJson = (url, data) => request({ method: "post", url, data });

  return {
    getHealth: () => request({ url: "/health" }),
    requestCode: (email) => postJson("/auth/code", { email }),
    /** @returns {Promise<{ token: string, user: User, isNewUser: boolean }>} */
    verifyCode: ({ email, code }) => postJson("/auth/verify", { email, code }),
    signOut: () => postJson("/auth/sign-out"),
    createTicket: (resource) => postJson("/tickets", { resource }),

    /** @returns {Promise<User>} */
    getMe: () => request({ url: "/me" }),
    /** @returns {Promise<User>} */
    updateMe: (profile) =>
      request({ method: "patch", url: "/me", data: profile }),
    deleteMe: () => request({ method: "delete", url: "/me" }),

    /** @returns {Promise<User>} */
    verifyPurchase: ({ store, receipt }) =>
      postJson("/billing/verify", { store, receipt }),
    /** @returns {Promise<components["schemas"]["HouseAd"]>} */
    getHouseAd: () => request({ url: "/ads/house" }),
  };
}
