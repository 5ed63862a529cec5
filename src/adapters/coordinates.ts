import type { LatLng, Region } from 'react-native-maps';

import type { Coordinate } from '../types/feed';
import type { MapRegion } from '../types/map';

export function toLatLng({ lat, lon }: Coordinate): LatLng {
  return { latitude: lat, longitude: lon };
}

export function toCoordinate({ latitude, longitude }: LatLng): Coordinate {
  return { lat: latitude, lon: longitude };
}

export function toNativeRegion(region: MapRegion): Region {
  return {
    ...toLatLng(region),
    latitudeDelta: region.latDelta,
    longitudeDelta: region.lonDelta,
  };
}

export function toMapRegion(region: Region): MapRegion {
  return {
    ...toCoordinate(region),
    latDelta: region.latitudeDelta,
    lonDelta: region.longitudeDelta,
  };
}
