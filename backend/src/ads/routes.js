import { z } from "@hono/zod-openapi";
import { defineRoute } from "../http/route-definition.js";

/** The banner that free users see. With no `url`, it opens the Subscription screen. */
export function registerAdRoutes(app, { config }) {
  app.openapi(
    defineRoute({
      method: "get",
      path: "/ads/house",
      operationId: "getHouseAd",
      summary: "Get the house ad",
      security: [],
      response: z
        .object({
          title: z.string(),
          body: z.string(),
          url: z.url().nullable(),
        })
        .openapi("HouseAd"),
    }),
    (c) =>
      c.json({
        title: config.HOUSE_AD_TITLE,
        body: config.HOUSE_AD_BODY,
        url: config.HOUSE_AD_URL ?? null,
      }),
  );
}
