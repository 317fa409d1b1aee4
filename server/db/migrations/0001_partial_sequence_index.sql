DROP INDEX "records_user_id_sequence_index";--> statement-breakpoint
CREATE INDEX "records_user_id_sequence_index" ON "records" USING btree ("user_id","sequence") WHERE "records"."sequence" > 0;