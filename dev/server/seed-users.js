/** The test logins. `access` is how each reaches the exercise map: the team's role is Editor. */
export const SEED_USERS = [
  {
    email: "owner@example.org",
    displayName: "Alex Morgan",
    callsign: "Ridge 1",
    vehicleType: "tanker",
    plan: "pro",
    access: "owner",
  },
  {
    email: "editor@example.org",
    displayName: "Sam Nguyen",
    callsign: "Ridge 2",
    vehicleType: "tanker",
    plan: "pro",
    access: "team",
  },
  {
    email: "viewer@example.org",
    displayName: "Jo Patel",
    callsign: "Air 4",
    vehicleType: "aircraft",
    plan: "pro",
    access: "invite",
  },
  {
    email: "agency@example.org",
    displayName: "Robin Clarke",
    callsign: "Group 1",
    vehicleType: "command",
    plan: "pro",
    agencyAuthorised: true,
    access: "team",
  },
  {
    email: "free@example.org",
    displayName: "Casey Walsh",
    callsign: "Gully 7",
    vehicleType: "light_unit",
    plan: "free",
    access: "team",
  },
];
