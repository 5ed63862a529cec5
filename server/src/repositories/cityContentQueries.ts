import type { DatasetQueries } from './datasetQueries.js';

export const SYSTEM_QUERIES: DatasetQueries = {
  table: 'support_systems',
  selectList: `
    id, title, summary, body, eligibility, how_to_apply AS "howToApply",
    purposes, age_bands AS "ageBands",
    ARRAY(
      SELECT ward_id::text FROM support_system_wards
      WHERE support_system_id = support_systems.id ORDER BY ward_index
    ) AS wards,
    contact, phone, url, is_emergency AS "isEmergency",
    updated_at AS "updatedAt", translations`,
  inserts: [
    `INSERT INTO support_systems (
       id, source, item_index, title, summary, body, eligibility, how_to_apply,
       purposes, age_bands, contact, phone, url, is_emergency, updated_at,
       translations)
     SELECT * FROM json_to_recordset($1) AS item(
       id text, source text, "itemIndex" int, title text, summary text,
       body text, eligibility text, "howToApply" text, purposes text[],
       "ageBands" text[], contact text, phone text, url text,
       "isEmergency" boolean, "updatedAt" timestamptz, translations jsonb)`,
    `INSERT INTO support_system_wards (support_system_id, ward_id, ward_index)
     SELECT item.id, ward.*
     FROM json_to_recordset($1) AS item(id text, wards text[]),
       unnest(item.wards) WITH ORDINALITY AS ward`,
  ],
};

export const EVENT_QUERIES: DatasetQueries = {
  table: 'events',
  selectList: `
    id, title, description, type, ward_id AS ward, venue_name AS "venueName",
    lat, lon, starts_at AS start, ends_at AS "end", is_all_day AS "isAllDay",
    age_target AS "ageTarget", age_bands AS "ageBands",
    booking_required AS "bookingRequired", capacity, url, translations`,
  inserts: [
    `INSERT INTO events (
       id, source, item_index, title, description, type, ward_id, venue_name,
       lat, lon, starts_at, ends_at, is_all_day, age_target, age_bands,
       booking_required, capacity, url, translations)
     SELECT * FROM json_to_recordset($1) AS item(
       id text, source text, "itemIndex" int, title text, description text,
       type text, ward text, "venueName" text, lat float8, lon float8,
       start timestamptz, "end" timestamptz, "isAllDay" boolean,
       "ageTarget" text, "ageBands" text[], "bookingRequired" boolean,
       capacity int, url text, translations jsonb)`,
  ],
};

export const SALON_QUERIES: DatasetQueries = {
  table: 'salons',
  selectList: `
    id, name, ward_id AS ward, address, lat, lon, notes, schedule,
    to_char(start_time, 'HH24:MI') AS "startTime",
    to_char(end_time, 'HH24:MI') AS "endTime",
    closed_on AS "closedOn",
    array_to_json(ARRAY(
      SELECT json_build_object(
        'date', session.date,
        'startTime', to_char(session.start_time, 'HH24:MI'),
        'endTime', to_char(session.end_time, 'HH24:MI'),
        'status', session.status)
      FROM salon_sessions AS session
      WHERE session.salon_id = salons.id
      ORDER BY session.date, session.start_time
    )) AS sessions,
    translations`,
  inserts: [
    `INSERT INTO salons (
       id, source, item_index, name, ward_id, address, lat, lon, notes,
       schedule, start_time, end_time, closed_on, translations)
     SELECT * FROM json_to_recordset($1) AS item(
       id text, source text, "itemIndex" int, name text, ward text,
       address text, lat float8, lon float8, notes text, schedule text,
       "startTime" time, "endTime" time, "closedOn" text, translations jsonb)`,
    `INSERT INTO salon_sessions (salon_id, date, start_time, end_time, status)
     SELECT item.id, session.*
     FROM json_to_recordset($1) AS item(id text, sessions json),
       json_to_recordset(item.sessions) AS session(
         date date, "startTime" time, "endTime" time, status text)`,
  ],
};

export const FACILITY_QUERIES: DatasetQueries = {
  table: 'facilities',
  selectList: `
    id, name, category, amenities, ward_id AS ward, address, lat, lon, hours,
    phone, phone_visible AS "phoneVisible", translations`,
  inserts: [
    `INSERT INTO facilities (
       id, source, item_index, name, category, amenities, ward_id, address,
       lat, lon, hours, phone, phone_visible, translations)
     SELECT * FROM json_to_recordset($1) AS item(
       id text, source text, "itemIndex" int, name text, category text,
       amenities text[], ward text, address text, lat float8, lon float8,
       hours text, phone text, "phoneVisible" boolean, translations jsonb)`,
  ],
};

export const NOTICE_QUERIES: DatasetQueries = {
  table: 'notices',
  selectList: `
    id, title, body, target_age_bands AS "targetAgeBands",
    ARRAY(
      SELECT ward_id::text FROM notice_wards
      WHERE notice_id = notices.id ORDER BY ward_index
    ) AS wards,
    url, published_at AS "publishedAt", expires_at AS "expiresAt", translations`,
  inserts: [
    `INSERT INTO notices (
       id, source, item_index, title, body, target_age_bands, url,
       published_at, expires_at, translations)
     SELECT * FROM json_to_recordset($1) AS item(
       id text, source text, "itemIndex" int, title text, body text,
       "targetAgeBands" text[], url text, "publishedAt" timestamptz,
       "expiresAt" timestamptz, translations jsonb)`,
    `INSERT INTO notice_wards (notice_id, ward_id, ward_index)
     SELECT item.id, ward.*
     FROM json_to_recordset($1) AS item(id text, wards text[]),
       unnest(item.wards) WITH ORDINALITY AS ward`,
  ],
};
