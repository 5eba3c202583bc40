import { defineStrings } from "../../runtime/index.js";

export const useStrings = defineStrings("subscription", {
  title: "Flankline Pro",
  tagline: "For the whole fire season",
  free: "Free",
  pro: "Pro",
  included: "Included",
  notIncluded: "Not included",
  days: "{{days}} days",
  all: "All",
  benefits: {
    pdfExport: "PDF and GeoPDF export",
    overlayExport: "KMZ and MBTiles export",
    conversion: "Full-detail PDF maps",
    maps: "Maps",
    activeSharedMaps: "Active shared maps",
    itemsPerMap: "Items per map",
    photosPerItem: "Photos per item",
    trackHistory: "Track history",
    noAds: "No ads",
  },
  reasons: {
    pdf_export: "PDF export is part of Pro",
    kmz_export: "KMZ export is part of Pro",
    mbtiles_export: "MBTiles export is part of Pro",
    pdf_conversion: "Full-detail PDF maps are part of Pro",
    track_history_limit: "Tracks over 7 days old are part of Pro",
    map_limit: "You have reached your limit of maps",
    shared_map_limit: "You have reached your limit of active shared maps",
    item_limit: "This map is full. Its limit follows its Owner’s plan.",
    photo_limit:
      "This item has all the photos that the map Owner’s plan allows",
  },
  subscribe: "Subscribe for {{price}} a year",
  renewal: "Renews yearly. Cancel in your app store.",
  restore: "Restore",
  terms: "Terms",
  privacy: "Privacy",
  active: "You have Pro",
  activeUntil: "Active until {{date}}.",
  continue: "Continue",
  unavailable: "Store purchases are unavailable",
  unavailableMessage:
    "This build cannot sell Pro. Whoever runs your Flankline server can add it to your account.",
  unreachable: "Could not reach the store",
  unreachableMessage: "Subscribing needs signal.",
  retry: "Try again",
  failed: "Pro was not added",
  errors: {
    nothing_to_restore: "This store account has no Flankline subscription.",
    invalid_receipt: "The store’s receipt was not accepted. Try Restore.",
    purchase_expired:
      "That subscription has ended. Subscribe again to get Pro.",
    purchase_already_bound:
      "That subscription belongs to another Flankline account. Sign in with that one.",
    unknown: "The store did not finish. Check your signal, then try again.",
  },
  ad: {
    label: "Ad",
    title: "Flankline Pro",
    body: "More maps, PDF export and no ads",
  },
});
