import type { DatasetQueries } from './datasetQueries.js';

export const WARD_QUERIES: DatasetQueries = {
  table: 'wards',
  selectList: 'id, name, lat, lon, translations',
  inserts: [
    `INSERT INTO wards (id, source, item_index, name, lat, lon, translations)
     SELECT * FROM json_to_recordset($1) AS item(
       id text, source text, "itemIndex" int, name text, lat float8,
       lon float8, translations jsonb)`,
  ],
};

export const VACCINE_QUERIES: DatasetQueries = {
  table: 'vaccines',
  selectList: `
    id, name, category, overview,
    array_to_json(ARRAY(
      SELECT json_strip_nulls(json_build_object(
        'index', dose_index,
        'minAgeDays', min_age_days,
        'recAgeDays', rec_age_days,
        'maxAgeDays', max_age_days,
        'minIntervalDays', min_interval_days,
        'minDaysAfterFirstDose', min_days_after_first_dose,
        'isPreschoolYear', is_preschool_year))
      FROM vaccine_doses WHERE vaccine_id = vaccines.id ORDER BY dose_index
    )) AS doses,
    is_live_injected AS "isLiveInjected",
    alternative_group AS "alternativeGroup", allows_catch_up AS "allowsCatchUp",
    season_months AS "seasonMonths", translations`,
  inserts: [
    `INSERT INTO vaccines (
       id, source, item_index, name, category, overview, is_live_injected,
       alternative_group, allows_catch_up, season_months, translations)
     SELECT * FROM json_to_recordset($1) AS item(
       id text, source text, "itemIndex" int, name text, category text,
       overview text, "isLiveInjected" boolean, "alternativeGroup" text,
       "allowsCatchUp" boolean, "seasonMonths" int[], translations jsonb)`,
    `INSERT INTO vaccine_doses (
       vaccine_id, dose_index, min_age_days, rec_age_days, max_age_days,
       min_interval_days, min_days_after_first_dose, is_preschool_year)
     SELECT item.id, dose.*
     FROM json_to_recordset($1) AS item(id text, doses json),
       json_to_recordset(item.doses) AS dose(
         index int, "minAgeDays" int, "recAgeDays" int, "maxAgeDays" int,
         "minIntervalDays" int, "minDaysAfterFirstDose" int,
         "isPreschoolYear" boolean)`,
  ],
};

export const CHECKUP_QUERIES: DatasetQueries = {
  table: 'checkups',
  selectList: 'id, name, age_months AS "ageMonths", description, translations',
  inserts: [
    `INSERT INTO checkups (
       id, source, item_index, name, age_months, description, translations)
     SELECT * FROM json_to_recordset($1) AS item(
       id text, source text, "itemIndex" int, name text, "ageMonths" int,
       description text, translations jsonb)`,
  ],
};

export const GROWTH_PERCENTILE_QUERIES: DatasetQueries = {
  table: 'growth_percentiles',
  keyExpression: `concat_ws('/', measure, sex, age_months)`,
  selectList: `
    measure, sex, age_months AS "ageMonths", p3, p10, p25, p50, p75, p90, p97`,
  inserts: [
    `INSERT INTO growth_percentiles (
       source, item_index, measure, sex, age_months,
       p3, p10, p25, p50, p75, p90, p97)
     SELECT * FROM json_to_recordset($1) AS item(
       source text, "itemIndex" int, measure text, sex text, "ageMonths" float8,
       p3 float8, p10 float8, p25 float8, p50 float8, p75 float8, p90 float8,
       p97 float8)`,
  ],
};
