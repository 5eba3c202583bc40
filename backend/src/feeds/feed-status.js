import { z } from "@hono/zod-openapi";

/** How current one provider's data is. Every feed response has one per provider that it used. */
export const feedStatusSchema = z
  .object({
    providerId: z.string(),
    fetchedAt: z
      .number()
      .nullable()
      .describe(
        "Of the last good data. Null means unknown, not that there is nothing to show",
      ),
    isFailing: z.boolean(),
    isRefreshing: z.boolean(),
  })
  .openapi("FeedStatus");

/** Describes a provider's cache entry. */
export function buildFeedStatus(
  provider,
  { fetchedAt, isFailing, isRefreshing },
) {
  return { providerId: provider.id, fetchedAt, isFailing, isRefreshing };
}
