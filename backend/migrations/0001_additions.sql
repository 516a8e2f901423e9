CREATE INDEX "users_photo_url_index" ON "users" USING hash ("photo_url");--> statement-breakpoint
CREATE INDEX "attended_bookings" ON "bookings" USING btree ("event_id","user_id") WHERE status = 'attended';--> statement-breakpoint
CREATE INDEX "events_cover_url_index" ON "events" USING hash ("cover_url");--> statement-breakpoint
CREATE INDEX "news_posts_image_url_index" ON "news_posts" USING hash ("image_url");--> statement-breakpoint
CREATE INDEX "resources_url_index" ON "resources" USING hash ("url");--> statement-breakpoint
CREATE INDEX "speakers_photo_url_index" ON "speakers" USING hash ("photo_url");--> statement-breakpoint
CREATE INDEX "sponsors_logo_url_index" ON "sponsors" USING hash ("logo_url");--> statement-breakpoint
CREATE INDEX "sponsors_banner_url_index" ON "sponsors" USING hash ("banner_url");--> statement-breakpoint
CREATE INDEX "sponsors_brochures_index" ON "sponsors" USING gin ("brochures");