import { defineStrings } from "../../runtime/index.js";

export const useStrings = defineStrings("session", {
  requestFailed: "That did not work",
  errors: {
    invite_invalid:
      "Invite no longer valid. Check the code, or ask the map’s Owner for a new one.",
    default: "Something went wrong on our side. Try again in a moment.",
    network_error:
      "The server did not answer. Check your connection and try again.",
    rate_limited:
      "That was tried too many times. Wait a few minutes and try again.",
    invalid_request: "Check what you typed and try again.",
    not_a_member: "You no longer have access. Ask the Owner to add you again.",
    insufficient_role:
      "Your role does not allow this. Ask the Owner to change it.",
    map_archived: "This map is archived. An Owner can restore it.",
    map_not_found: "This map has been deleted.",
    team_not_found: "This team has been deleted.",
    member_not_found: "This person is no longer on the map.",
    last_owner: "A map needs an Owner. Make someone else an Owner first.",
    access_through_team:
      "This access comes from a team. Change the team instead.",
    map_limit:
      "You own as many maps as your plan allows. Delete one, or get Pro in the phone app.",
    shared_map_limit:
      "The Owner’s plan allows no more active shared maps. Archive one, or get Pro in the phone app.",
    item_limit: "This map has as many items as its Owner’s plan allows.",
  },
});
