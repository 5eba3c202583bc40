module.exports = {
  name: "Flankline preview",
  slug: "flankline-preview",
  scheme: "flankline",
  platforms: ["web"],
  web: { output: "single" },
};
