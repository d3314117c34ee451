CREATE INDEX "orders_status_number_index" ON "orders" USING btree ("status","number");--> statement-breakpoint
CREATE INDEX "orders_zone_id_number_index" ON "orders" USING btree ("zone_id","number");