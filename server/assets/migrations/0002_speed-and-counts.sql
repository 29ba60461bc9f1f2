DROP INDEX "videos_best";--> statement-breakpoint
DROP INDEX "videos_words";--> statement-breakpoint
ALTER TABLE "videos" ADD COLUMN "score_without_caption" double precision;--> statement-breakpoint
CREATE INDEX "users_handle_endings" ON "users" USING gin (array_to_tsvector(array_remove(array[substr(coalesce(handle, ''), 1), substr(coalesce(handle, ''), 2), substr(coalesce(handle, ''), 3), substr(coalesce(handle, ''), 4), substr(coalesce(handle, ''), 5), substr(coalesce(handle, ''), 6), substr(coalesce(handle, ''), 7), substr(coalesce(handle, ''), 8), substr(coalesce(handle, ''), 9), substr(coalesce(handle, ''), 10), substr(coalesce(handle, ''), 11), substr(coalesce(handle, ''), 12), substr(coalesce(handle, ''), 13), substr(coalesce(handle, ''), 14), substr(coalesce(handle, ''), 15), substr(coalesce(handle, ''), 16), substr(coalesce(handle, ''), 17), substr(coalesce(handle, ''), 18), substr(coalesce(handle, ''), 19), substr(coalesce(handle, ''), 20), substr(coalesce(handle, ''), 21), substr(coalesce(handle, ''), 22), substr(coalesce(handle, ''), 23), substr(coalesce(handle, ''), 24)], ''))) WITH (gin_pending_list_limit=128);--> statement-breakpoint
CREATE INDEX "reports_waiting" ON "reports" USING btree ("created_at","target_id") WHERE "reports"."status" = 'open';--> statement-breakpoint
CREATE INDEX "videos_undecided" ON "videos" USING btree ("status","created_at","id") WHERE status = 'underReview' or (status = 'removed' and decided_at is null);--> statement-breakpoint
CREATE INDEX "videos_best" ON "videos" USING btree ("category","quality","created_at","id","owner_id","visibility") WHERE status = 'live';--> statement-breakpoint
CREATE INDEX "videos_words" ON "videos" USING gin (array_to_tsvector("search_words")) WITH (gin_pending_list_limit=128);--> statement-breakpoint
UPDATE "videos" SET "comment_count" = "comment_count" - hidden.amount
FROM (
  SELECT "video_id", count(*) AS amount FROM "comments" JOIN "users" ON "users"."id" = "author_id"
  WHERE "comments"."status" = 'visible' AND ("users"."status" <> 'active' OR "removed_at" IS NOT NULL)
  GROUP BY "video_id"
) hidden WHERE "videos"."id" = hidden."video_id";
