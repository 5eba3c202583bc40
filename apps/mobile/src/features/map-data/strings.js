import { defineStrings } from "../../runtime/index.js";

export const useStrings = defineStrings("mapData", {
  defaultMapName: "My map",
  errors: {
    item_limit: "This map has reached its plan’s limit of items.",
    photo_limit: "This item has reached its plan’s limit of photos.",
    map_limit: "You have reached your plan’s limit of maps.",
    shared_map_limit:
      "You have reached your plan’s limit of active shared maps.",
    read_only:
      "This map is read-only. Switch to another map to save your work.",
    not_found: "It has been deleted from this map.",
    sign_in_required: "Sign in to use shared maps.",
    unauthenticated: "Your session has ended. Sign in again to continue.",
    account_deleted: "This account has been deleted.",
    invalid_map_name: "Enter a name of up to 120 characters.",
    name_too_long: "The name is too long. Use 200 characters or fewer.",
    notes_too_long: "The notes are too long. Use 10,000 characters or fewer.",
    too_many_vertices:
      "The shape has over 50,000 points. Split it into smaller ones.",
    invalid_geometry: "The shape is incomplete. Add more points.",
    invalid_position:
      "A position is outside the range of latitude and longitude.",
    network_error:
      "Could not reach the server. Try again when you have signal.",
    invalid_request: "That was not accepted. Check what you entered.",
    rate_limited: "Too many tries. Wait a minute, then try again.",
    invite_invalid: "Invite no longer valid",
    map_not_found: "This map has been deleted.",
    team_not_found: "This team was deleted, or you are no longer in it.",
    map_archived: "This map is archived.",
    not_a_member: "You no longer have access to this map.",
    insufficient_role: "Your role on this map does not allow that.",
    last_owner: "You are the only Owner. Make someone else an Owner first.",
    access_through_team:
      "You have this map through a team. Leave the team instead.",
    unknown: "That did not work, and nothing was changed. Try again.",
  },
});
