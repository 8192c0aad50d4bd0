-- Rows in the form that release 1.0 stores, for the schema of migration 0012. Do not adapt them to
-- a later schema: that is the migrations' job. :'name' stands for the UUID of toId('name').

INSERT INTO users (id, email, handle, display_name, bio, is_editor, approves_followers, created_at) VALUES
  (:'ana', 'ana@example.com', 'ana', 'Ana García', 'Murals 🎨', false, true, '2027-01-01Z'),
  (:'ben', 'ben@example.com', 'ben', '', '', false, false, '2027-01-01Z'),
  (:'cleo', 'cleo@example.com', 'cleo', '', '', false, false, '2027-01-01Z'),
  (:'dev', 'dev@example.com', 'dev', '', '', false, false, '2027-01-01Z'),
  (:'editor', 'editor@example.com', 'editor', '', '', true, false, '2027-01-01Z');

-- Each user's token is their handle.
INSERT INTO sessions (user_id, token_hash, expires_at)
  SELECT id, sha256(handle::bytea), '2027-04-01Z' FROM users;

INSERT INTO user_follows (follower_id, followee_id, state, created_at) VALUES
  (:'ben', :'ana', 'active', '2027-01-02Z'),
  (:'cleo', :'ana', 'pending', '2027-01-02Z');
INSERT INTO blocks (blocker_id, blocked_id, created_at) VALUES (:'ana', :'dev', '2027-01-02Z');
INSERT INTO privacy_zones (user_id, name, lat, lng, radius_m, created_at)
  VALUES (:'ana', 'Home', 37.76, -122.43, 200, '2027-01-02Z');

INSERT INTO media (id, owner_id, kind, width, height, duration_sec, thumbhash, waveform, created_at) VALUES
  (:'avatarMedia', :'ana', 'photo', 400, 400, NULL, '1QcSHQRnh493V4dIh4eXh1h4kJUI', NULL, '2027-01-03Z'),
  (:'photoMedia', :'ana', 'photo', 800, 600, NULL, '1QcSHQRnh493V4dIh4eXh1h4kJUI', NULL, '2027-01-03Z'),
  (:'voiceMedia', :'ana', 'voice', NULL, NULL, 12.5, NULL, '{0,40,100}', '2027-01-03Z'),
  (:'videoMedia', :'ben', 'video', 720, 1280, 8, '1QcSHQRnh493V4dIh4eXh1h4kJUI', NULL, '2027-01-03Z'),
  (:'replayMedia', :'ana', 'video', 720, 1280, 4, '1QcSHQRnh493V4dIh4eXh1h4kJUI', NULL, '2027-01-03Z');
UPDATE users SET avatar_media_id = :'avatarMedia' WHERE id = :'ana';

INSERT INTO places (
  id, kind, name, context, search_name, search_context, importance, is_prominent, lat, lng, radius_m
) VALUES (
  :'place', 'community', 'Fig Tree Corner', 'San Francisco', 'fig tree corner', 'san francisco', 3, true,
  37.7694, -122.4462, 0
);
INSERT INTO place_follows (follower_id, place_id, created_at) VALUES (:'ben', :'place', '2027-01-04Z');

INSERT INTO events (
  id, organizer_id, title, description, lat, lng, place_name, time_zone, start_at, end_at, rules,
  visibility, slow_mode_sec, invite_version, created_at
) VALUES (
  :'event', :'ana', 'Mural walk', 'Bring a camera', 37.7694, -122.4462, 'The Panhandle',
  'America/Los_Angeles', '2027-01-05 18:00Z', '2027-01-20 18:00Z', 'Be kind', 'private', 30, 2, '2027-01-04Z'
);
INSERT INTO attendances (event_id, user_id, state, joined_at) VALUES
  (:'event', :'ana', 'joined', '2027-01-04Z'),
  (:'event', :'ben', 'joined', '2027-01-05Z');
INSERT INTO attendances (event_id, user_id, state, joined_at, banned_at, event_snapshot)
  SELECT id, :'cleo', 'banned', '2027-01-05Z', '2027-01-05 12:00Z', to_jsonb(events) - 'organizer_id' FROM events;
UPDATE events SET title = 'Mural walk, new route';

INSERT INTO posts (
  id, author_id, kind, media_id, caption, lat, lng, accuracy_m, fix_at, place_name, place_id, visibility,
  event_id, editor_pick, created_at, edited_at
) VALUES
  (:'photo', :'ana', 'photo', :'photoMedia', 'First figs 👨‍👩‍👧‍👦', 37.7694, -122.4462, 8.5, '2027-01-06 09:59:30Z',
    'Fig Tree Corner', :'place', 'public', NULL, true, '2027-01-06 10:00Z', '2027-01-06 11:00Z'),
  (:'voice', :'ana', 'voice', :'voiceMedia', 'Birdsong', 37.7701, -122.4470, 20, '2027-01-07Z',
    NULL, NULL, 'followers', NULL, false, '2027-01-07Z', NULL),
  (:'video', :'ben', 'video', :'videoMedia', 'Wet paint', 37.7690, -122.4455, 12, '2027-01-08Z',
    NULL, NULL, 'public', :'event', false, '2027-01-08Z', NULL),
  (:'replay', :'ana', 'live', :'replayMedia', 'The unveiling', 37.7695, -122.4460, 5, '2027-01-09Z',
    NULL, NULL, 'public', :'event', false, '2027-01-09Z', NULL);
INSERT INTO post_places (post_id, place_id, post_created_at, post_geohash_key)
  SELECT id, place_id, created_at, geohash_key FROM posts WHERE place_id IS NOT NULL;
INSERT INTO saved_spots (user_id, post_id, created_at) VALUES (:'ben', :'photo', '2027-01-07Z');

INSERT INTO live_streams (
  id, host_id, post_id, event_id, state, end_reason, next_sequence_number, segment_count, duration_ms,
  width, height, rotation_deg, started_at, last_received_at, last_appended_at, ended_at
) VALUES (
  :'replay', :'ana', :'replay', :'event', 'ended', 'host', 2, 2, 4000,
  1280, 720, 90, '2027-01-09Z', '2027-01-09 00:00:14Z', '2027-01-09 00:00:14Z', '2027-01-09 00:00:15Z'
);
INSERT INTO live_pauses (stream_id, position_ms, duration_ms) VALUES (:'replay', 2000, 10000);

INSERT INTO chat_messages (id, event_id, stream_id, sequence, sender_id, text, sent_at, deleted) VALUES
  (:'message', :'event', NULL, 1, :'ben', 'Where do we meet?', '2027-01-06Z', false),
  (:'deletedMessage', :'event', NULL, 2, :'ben', 'Wrong chat', '2027-01-06Z', true),
  (:'streamMessage', NULL, :'replay', 1, :'ben', 'Bravo', '2027-01-09 00:00:03Z', false);
INSERT INTO chat_deletions (event_id, sequence, message_ids)
  VALUES (:'event', 3, ARRAY[:'deletedMessage']::uuid[]);

INSERT INTO layers (id, owner_id, name, type, theme, rules, approval_mode, boundary, created_at) VALUES (
  :'layer', :'ana', 'Haight walls', 'regional', 'Street art', 'No tags', 'manual',
  'SRID=4326;MULTIPOLYGON(((-123 37, -122 37, -122 38, -123 38, -123 37)))', '2027-01-04Z'
);
INSERT INTO layer_moderators (layer_id, user_id, role, state, since) VALUES
  (:'layer', :'ana', 'owner', 'active', '2027-01-04Z'),
  (:'layer', :'cleo', 'co', 'invited', '2027-01-05Z');
INSERT INTO layer_follows (follower_id, layer_id, created_at) VALUES (:'ben', :'layer', '2027-01-05Z');
INSERT INTO layer_submissions (layer_id, post_id, submitter_id, state, decided_by, decided_at, created_at) VALUES
  (:'layer', :'photo', :'ana', 'approved', :'ana', '2027-01-07Z', '2027-01-07Z'),
  (:'layer', :'video', :'ben', 'pending', NULL, NULL, '2027-01-08Z');

INSERT INTO reports (reporter_id, target_type, target_id, reason, note, created_at)
  VALUES (:'cleo', 'post', :'video', 'spam', 'An advert', '2027-01-09Z');
INSERT INTO moderation_actions (editor_id, type, target_type, target_id, target_owner_id, created_at)
  VALUES (:'editor', 'pick', 'post', :'photo', :'ana', '2027-01-07Z');

INSERT INTO notifications (recipient_id, type, actor_id, post_id, layer_id, is_read, created_at) VALUES
  (:'ana', 'follow_request', :'cleo', NULL, NULL, true, '2027-01-02Z'),
  (:'ana', 'layer_submission', :'ben', :'video', :'layer', false, '2027-01-08Z');
INSERT INTO muted_notification_types (user_id, type) VALUES (:'ana', 'live_started');
