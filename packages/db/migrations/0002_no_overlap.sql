-- Nobody holds two confirmed shifts that overlap. Ranges are half open, so back to back is allowed.
ALTER TABLE shift_requests ADD CONSTRAINT shift_requests_no_overlap
  EXCLUDE USING gist (user_id WITH =, tstzrange(starts_at, ends_at) WITH &&)
  WHERE (status = 'confirmed');
