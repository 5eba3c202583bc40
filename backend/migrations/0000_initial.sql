CREATE TYPE "public"."app_store" AS ENUM('apple', 'google');--> statement-breakpoint
CREATE TYPE "public"."symbol_set" AS ENUM('AAHS', 'NWCG', 'agency');--> statement-breakpoint
CREATE TYPE "public"."map_role" AS ENUM('viewer', 'editor', 'owner');--> statement-breakpoint
CREATE TYPE "public"."member_source" AS ENUM('creator', 'invite', 'added');--> statement-breakpoint
CREATE TYPE "public"."entity_kind" AS ENUM('item', 'photo', 'trackChunk');--> statement-breakpoint
CREATE TYPE "public"."vehicle_type" AS ENUM('light_unit', 'tanker', 'command', 'aircraft', 'other');--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"store" "app_store" NOT NULL,
	"purchase_id" text NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"status_at" timestamp with time zone NOT NULL,
	CONSTRAINT "purchases_store_purchase_id_pk" PRIMARY KEY("store","purchase_id")
);
--> statement-breakpoint
CREATE TABLE "feed_cache" (
	"key" text PRIMARY KEY NOT NULL,
	"payload" "bytea",
	"fetched_at" timestamp with time zone,
	"expires_at" timestamp with time zone NOT NULL,
	"is_failing" boolean DEFAULT false NOT NULL,
	"lease_expires_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "maps" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"owner_id" uuid NOT NULL,
	"symbol_set" "symbol_set" NOT NULL,
	"sequence" bigint DEFAULT 0 NOT NULL,
	"lost_sequence_ranges" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"item_count" integer DEFAULT 0 NOT NULL,
	"invite_code" text NOT NULL,
	"invite_expires_at" timestamp with time zone NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"archived_at" timestamp with time zone,
	CONSTRAINT "maps_invite_code_unique" UNIQUE("invite_code")
);
--> statement-breakpoint
CREATE TABLE "team_grants" (
	"map_id" uuid NOT NULL,
	"team_id" uuid NOT NULL,
	"role" "map_role" NOT NULL,
	CONSTRAINT "team_grants_map_id_team_id_pk" PRIMARY KEY("map_id","team_id")
);
--> statement-breakpoint
CREATE TABLE "user_grants" (
	"map_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" "map_role" NOT NULL,
	"source" "member_source" NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "user_grants_map_id_user_id_pk" PRIMARY KEY("map_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "live_positions" (
	"map_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"heading_deg" double precision,
	"speed" double precision,
	"accuracy_m" double precision,
	"stopped_at" timestamp with time zone,
	CONSTRAINT "live_positions_map_id_user_id_pk" PRIMARY KEY("map_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "position_history" (
	"map_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	CONSTRAINT "position_history_map_id_at_user_id_pk" PRIMARY KEY("map_id","at","user_id")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "applied_edits" (
	"id" uuid NOT NULL,
	"map_id" uuid NOT NULL,
	"version" integer NOT NULL,
	CONSTRAINT "applied_edits_map_id_id_pk" PRIMARY KEY("map_id","id")
);
--> statement-breakpoint
CREATE TABLE "entities" (
	"document" text NOT NULL,
	"id" uuid NOT NULL,
	"map_id" uuid NOT NULL,
	"kind" "entity_kind" NOT NULL,
	"deleted" boolean NOT NULL,
	"sequence" bigint NOT NULL,
	"author_id" uuid NOT NULL,
	"updated_by_id" uuid NOT NULL,
	"item_id" uuid,
	"first_point_at" bigint,
	"last_point_at" bigint,
	CONSTRAINT "entities_id_map_id_pk" PRIMARY KEY("id","map_id")
);
--> statement-breakpoint
CREATE TABLE "team_members" (
	"team_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "team_members_team_id_user_id_pk" PRIMARY KEY("team_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "teams" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"owner_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"callsign" text,
	"vehicle_type" "vehicle_type" DEFAULT 'other' NOT NULL,
	"agency_authorised" boolean DEFAULT false NOT NULL,
	"has_pro_grant" boolean DEFAULT false NOT NULL,
	"subscription_expires_at" timestamp with time zone,
	"first_sign_in_at" timestamp with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "maps" ADD CONSTRAINT "maps_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "team_grants" ADD CONSTRAINT "team_grants_map_id_maps_id_fk" FOREIGN KEY ("map_id") REFERENCES "public"."maps"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "team_grants" ADD CONSTRAINT "team_grants_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_grants" ADD CONSTRAINT "user_grants_map_id_maps_id_fk" FOREIGN KEY ("map_id") REFERENCES "public"."maps"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_grants" ADD CONSTRAINT "user_grants_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "live_positions" ADD CONSTRAINT "live_positions_map_id_maps_id_fk" FOREIGN KEY ("map_id") REFERENCES "public"."maps"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "live_positions" ADD CONSTRAINT "live_positions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "position_history" ADD CONSTRAINT "position_history_map_id_maps_id_fk" FOREIGN KEY ("map_id") REFERENCES "public"."maps"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "position_history" ADD CONSTRAINT "position_history_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "team_members" ADD CONSTRAINT "team_members_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "team_members" ADD CONSTRAINT "team_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "teams" ADD CONSTRAINT "teams_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "purchases_user_id_index" ON "purchases" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "feed_cache_expires_at_index" ON "feed_cache" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "maps_owner_id_index" ON "maps" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "team_grants_team_id_index" ON "team_grants" USING btree ("team_id");--> statement-breakpoint
CREATE INDEX "user_grants_user_id_index" ON "user_grants" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "live_positions_user_id_index" ON "live_positions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "position_history_user_id_index" ON "position_history" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "entities_map_id_sequence_index" ON "entities" USING btree ("map_id","sequence");--> statement-breakpoint
CREATE INDEX "team_members_user_id_index" ON "team_members" USING btree ("user_id");--> statement-breakpoint
CREATE VIEW "public"."effective_roles" AS (
  select map_id, user_id, max(role) as role
  from (
    select map_id, user_id, role from user_grants
    union all
    select map_id, user_id, role from team_grants join team_members using (team_id)
  ) as grants
  group by map_id, user_id
);