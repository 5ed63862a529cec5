-- Up Migration

CREATE DOMAIN item_id AS text CHECK (length(VALUE) BETWEEN 1 AND 100);
CREATE DOMAIN required_text AS text CHECK (VALUE <> '');
CREATE DOMAIN web_url AS text CHECK (VALUE ~* '^https?:');
CREATE DOMAIN latitude AS double precision CHECK (VALUE BETWEEN -90 AND 90);
CREATE DOMAIN longitude AS double precision CHECK (VALUE BETWEEN -180 AND 180);
CREATE DOMAIN day_count AS integer CHECK (VALUE >= 0);
CREATE DOMAIN age_bands AS text[] CHECK (VALUE <@ '{pregnancy,0,1-2,3-5}');

-- In every item table, `source` names the list that published the row and
-- `item_index` is the row's index in that list.

CREATE TABLE wards (
  id item_id PRIMARY KEY,
  source required_text NOT NULL,
  item_index integer NOT NULL,
  name required_text NOT NULL,
  lat latitude NOT NULL,
  lon longitude NOT NULL,
  translations jsonb
);

-- References to wards are deferred, because a publication deletes and reinserts
-- its source's rows.

CREATE TABLE support_systems (
  id item_id PRIMARY KEY,
  source required_text NOT NULL,
  item_index integer NOT NULL,
  title required_text NOT NULL,
  summary text NOT NULL,
  body text NOT NULL,
  eligibility text NOT NULL,
  how_to_apply text NOT NULL,
  purposes text[] NOT NULL
    CHECK (purposes <@ '{money,health,childcare,consultation,pregnancy}'),
  age_bands age_bands NOT NULL,
  contact text NOT NULL,
  phone text,
  url web_url,
  is_emergency boolean,
  updated_at timestamptz NOT NULL,
  translations jsonb
);

CREATE TABLE support_system_wards (
  support_system_id item_id REFERENCES support_systems ON DELETE CASCADE,
  ward_id item_id REFERENCES wards DEFERRABLE INITIALLY DEFERRED,
  ward_index integer NOT NULL,
  PRIMARY KEY (support_system_id, ward_id)
);

CREATE TABLE events (
  id item_id PRIMARY KEY,
  source required_text NOT NULL,
  item_index integer NOT NULL,
  title required_text NOT NULL,
  description text NOT NULL,
  type text NOT NULL CHECK (type IN (
    'workshop', 'class', 'play', 'storytime', 'consultation', 'festival', 'other'
  )),
  ward_id item_id NOT NULL REFERENCES wards DEFERRABLE INITIALLY DEFERRED,
  venue_name text NOT NULL,
  lat latitude NOT NULL,
  lon longitude NOT NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL CHECK (ends_at >= starts_at),
  is_all_day boolean NOT NULL,
  age_target text NOT NULL,
  age_bands age_bands NOT NULL,
  booking_required boolean NOT NULL,
  capacity integer CHECK (capacity > 0),
  url web_url,
  translations jsonb
);

CREATE TABLE salons (
  id item_id PRIMARY KEY,
  source required_text NOT NULL,
  item_index integer NOT NULL,
  name required_text NOT NULL,
  ward_id item_id NOT NULL REFERENCES wards DEFERRABLE INITIALLY DEFERRED,
  address text,
  lat latitude NOT NULL,
  lon longitude NOT NULL,
  notes text NOT NULL,
  schedule text,
  start_time time,
  end_time time CHECK (end_time > start_time),
  closed_on text,
  translations jsonb,
  CHECK (num_nulls(schedule, start_time, end_time) IN (0, 3))
);

CREATE TABLE salon_sessions (
  salon_id item_id REFERENCES salons ON DELETE CASCADE,
  date date,
  start_time time,
  end_time time NOT NULL CHECK (end_time > start_time),
  status text NOT NULL CHECK (status IN ('scheduled', 'cancelled', 'finished')),
  PRIMARY KEY (salon_id, date, start_time)
);

-- No foreign key: a cancellation outlives the removal and rollback of its salon.
CREATE TABLE session_cancellations (
  salon_id item_id,
  date date,
  PRIMARY KEY (salon_id, date)
);

-- Several sources may list one facility; the feed merges their rows.
CREATE TABLE facilities (
  id item_id,
  source required_text,
  item_index integer NOT NULL,
  name required_text NOT NULL,
  category text NOT NULL CHECK (category IN ('nursery', 'kindergarten', 'public')),
  amenities text[] NOT NULL CHECK (amenities <@ '{diaper,nursing}'),
  ward_id item_id NOT NULL REFERENCES wards DEFERRABLE INITIALLY DEFERRED,
  address text,
  lat latitude NOT NULL,
  lon longitude NOT NULL,
  hours text NOT NULL,
  phone text,
  phone_visible boolean NOT NULL,
  translations jsonb,
  PRIMARY KEY (id, source)
);

CREATE TABLE notices (
  id item_id PRIMARY KEY,
  source required_text NOT NULL,
  item_index integer NOT NULL,
  title required_text NOT NULL,
  body text NOT NULL,
  target_age_bands age_bands NOT NULL,
  url web_url,
  published_at timestamptz NOT NULL,
  expires_at timestamptz CHECK (expires_at > published_at),
  translations jsonb
);

CREATE TABLE notice_wards (
  notice_id item_id REFERENCES notices ON DELETE CASCADE,
  ward_id item_id REFERENCES wards DEFERRABLE INITIALLY DEFERRED,
  ward_index integer NOT NULL,
  PRIMARY KEY (notice_id, ward_id)
);

CREATE TABLE vaccines (
  id item_id PRIMARY KEY,
  source required_text NOT NULL,
  item_index integer NOT NULL,
  name required_text NOT NULL,
  category text NOT NULL CHECK (category IN ('routine', 'voluntary')),
  overview text NOT NULL,
  is_live_injected boolean,
  alternative_group item_id,
  allows_catch_up boolean,
  season_months integer[] CHECK (season_months <@ '{1,2,3,4,5,6,7,8,9,10,11,12}'),
  translations jsonb
);

CREATE TABLE vaccine_doses (
  vaccine_id item_id REFERENCES vaccines ON DELETE CASCADE,
  dose_index integer CHECK (dose_index > 0),
  min_age_days day_count NOT NULL,
  rec_age_days day_count NOT NULL CHECK (rec_age_days >= min_age_days),
  max_age_days day_count CHECK (max_age_days >= rec_age_days),
  min_interval_days day_count,
  min_days_after_first_dose day_count,
  is_preschool_year boolean,
  PRIMARY KEY (vaccine_id, dose_index)
);

CREATE TABLE checkups (
  id item_id PRIMARY KEY,
  source required_text NOT NULL,
  item_index integer NOT NULL,
  name required_text NOT NULL,
  age_months integer NOT NULL CHECK (age_months >= 0),
  description text NOT NULL,
  translations jsonb
);

CREATE TABLE growth_percentiles (
  measure text CHECK (measure IN ('height', 'weight')),
  sex text CHECK (sex IN ('female', 'male')),
  age_months double precision CHECK (age_months >= 0),
  source required_text NOT NULL,
  item_index integer NOT NULL,
  p3 double precision NOT NULL CHECK (p3 > 0),
  p10 double precision NOT NULL CHECK (p10 >= p3),
  p25 double precision NOT NULL CHECK (p25 >= p10),
  p50 double precision NOT NULL CHECK (p50 >= p25),
  p75 double precision NOT NULL CHECK (p75 >= p50),
  p90 double precision NOT NULL CHECK (p90 >= p75),
  p97 double precision NOT NULL CHECK (p97 >= p90),
  PRIMARY KEY (measure, sex, age_months)
);
