import path from 'node:path';

/** Valhalla's default snaps a point to a road up to 35 km away. */
export const MAX_SNAP_DISTANCE_METERS = 500;

const MAX_WALKING_DISTANCE_METERS = 50_000;
const MAX_DRIVING_DISTANCE_METERS = 200_000;

export function getGraphPath(dataDirectory: string): string {
  return path.resolve(dataDirectory, 'graph.tar');
}

function buildCostingLimits(maxDistanceMeters: number): object {
  return {
    max_distance: maxDistanceMeters,
    max_locations: 2,
    max_matrix_distance: 0,
    max_matrix_location_pairs: 0,
  };
}

/** Valhalla requires these keys even though their actions are disabled. */
const UNUSED_SERVICE_LIMITS = {
  isochrone: {
    max_contours: 0,
    max_distance: 0,
    max_distance_contour: 0,
    max_locations: 0,
    max_time_contour: 0,
  },
  skadi: { max_shape: 0, min_resample: 0 },
  trace: {
    max_alternates: 0,
    max_alternates_shape: 0,
    max_distance: 0,
    max_gps_accuracy: 0,
    max_search_radius: 0,
    max_shape: 0,
  },
  max_alternates: 0,
  max_exclude_locations: 0,
  max_exclude_polygons_length: 0,
};

/** The configuration of the in-process router. */
export function buildActorConfig(graphPath: string): object {
  return {
    // An empty type disables Valhalla's logger, which can print coordinates.
    logging: { type: '' },
    mjolnir: { tile_extract: graphPath },
    loki: {
      actions: ['route', 'status'],
      service_defaults: {
        search_cutoff: MAX_SNAP_DISTANCE_METERS,
        // The remaining keys are required; the values are Valhalla's defaults.
        heading_tolerance: 60,
        minimum_reachability: 50,
        mvt_cache_min_zoom: 11,
        mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
        node_snap_tolerance: 5,
        radius: 0,
        street_side_max_distance: 1000,
        street_side_tolerance: 5,
      },
    },
    thor: {},
    meili: { default: { breakage_distance: 2000 } },
    service_limits: {
      auto: buildCostingLimits(MAX_DRIVING_DISTANCE_METERS),
      pedestrian: buildCostingLimits(MAX_WALKING_DISTANCE_METERS),
      status: { allow_verbose: true },
      max_radius: 200,
      max_reachability: 100,
      ...UNUSED_SERVICE_LIMITS,
    },
  };
}

/** The configuration of `valhalla_build_tiles`. */
export function buildTileBuilderConfig(tileDirectory: string): object {
  return { logging: { type: '' }, mjolnir: { tile_dir: tileDirectory } };
}
