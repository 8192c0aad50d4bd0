-- The queues of release 1.0, and a job of each that it left behind. It follows release-1.0.sql.

SELECT pgboss.create_queue(name, json_build_object(
  'policy', 'standard', 'retryLimit', retry_limit, 'retryDelay', 2, 'retryBackoff', true, 'expireInSeconds', expiry_sec
))
FROM (VALUES
  ('erase-accounts', 10, NULL),
  ('finalize-stream', 16, NULL),
  ('delete-media-files', 16, NULL),
  ('create-video-rendition', 6, 1200)
) AS queues (name, retry_limit, expiry_sec);

UPDATE users SET suspended_at = '2027-01-10Z', deletion_requested_at = '2027-01-10Z', email = id || '@deleted.invalid'
  WHERE id = :'dev';

INSERT INTO media (id, owner_id, kind, created_at) VALUES (:'emptyStreamMedia', :'ben', 'video', '2027-01-10Z');
INSERT INTO posts (id, author_id, kind, is_live, media_id, caption, lat, lng, accuracy_m, fix_at, visibility, created_at)
  VALUES (:'emptyStream', :'ben', 'live', true, :'emptyStreamMedia', '', 37.77, -122.44, 5, '2027-01-10Z', 'public', '2027-01-10Z');
INSERT INTO live_streams (id, host_id, post_id, state, end_reason, started_at, ended_at)
  VALUES (:'emptyStream', :'ben', :'emptyStream', 'ended', 'host', '2027-01-10Z', '2027-01-10 00:00:05Z');

INSERT INTO pgboss.job (name, data, state, retry_count, policy, retry_limit, retry_delay, retry_backoff)
SELECT name, data, state::pgboss.job_state, retry_count, policy, retry_limit, retry_delay, retry_backoff
FROM pgboss.queue JOIN (VALUES
  ('erase-accounts', '{}'::jsonb, 'created', 0),
  ('finalize-stream', jsonb_build_object('streamId', :'emptyStream'), 'retry', 3),
  ('delete-media-files', jsonb_build_object('mediaIds', ARRAY[:'deletedMedia']), 'retry', 12),
  -- Its rendition is stored, and its source is not yet deleted.
  ('create-video-rendition', jsonb_build_object('mediaId', :'videoMedia'), 'retry', 1)
) AS jobs (name, data, state, retry_count) USING (name);
