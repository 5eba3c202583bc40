-- "pg_restore --clean" of an older backup leaves these tables in place, and this migration then runs again.
CREATE TABLE IF NOT EXISTS "deleted_account_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE IF NOT EXISTS "database_identity" (
	"id" integer PRIMARY KEY NOT NULL,
	"identity" text NOT NULL
);
