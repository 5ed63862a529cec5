import type { ReactElement } from 'react';

import type { MapViewProps } from '../../../src/ports/nativeViews';
import type { Coordinate } from '../../../src/types/feed';
import { STREET_GRID } from '../../sampleContent/city/streetGrid';
import { projectCoordinate, type Camera } from './camera';

export const MAP_PALETTES = {
  light: {
    land: '#F1F0EA',
    street: '#FFFFFF',
    park: '#CFE8C8',
    river: '#BBDDF6',
  },
  dark: {
    land: '#1B1A26',
    street: '#353349',
    park: '#1F3A31',
    river: '#203A5A',
  },
};

const MAX_SIDE_STREET_METERS_PER_PIXEL = 16;

interface StreetDrawingProps extends Pick<
  MapViewProps,
  'colorScheme' | 'routeLine'
> {
  camera: Camera;
}

/** Draws the sample city around its own top left corner, which is the map's centre. */
export function StreetDrawing({
  camera,
  colorScheme,
  routeLine,
}: StreetDrawingProps): ReactElement {
  const palette = MAP_PALETTES[colorScheme];
  const { streets, river, parks } = STREET_GRID;

  function buildPath(coordinates: Coordinate[]): string {
    const points = coordinates.map(point => projectCoordinate(camera, point));
    return `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;
  }

  function drawStreets(isAvenue: boolean, widthMeters: number): ReactElement {
    return (
      <path
        d={streets
          .filter(street => street.isAvenue === isAvenue)
          .map(({ from, to }) => buildPath([from, to]))
          .join('')}
        stroke={palette.street}
        // As on a real map, streets widen more slowly than the scale grows.
        strokeWidth={widthMeters / (camera.metersPerPixel + 1)}
      />
    );
  }

  return (
    <svg
      aria-hidden
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
      style={{ position: 'absolute', overflow: 'visible' }}
    >
      <path d={parks.map(buildPath).join('')} fill={palette.park} />
      <path
        d={buildPath(river.path)}
        stroke={palette.river}
        strokeWidth={Math.max(4, river.widthMeters / camera.metersPerPixel)}
      />
      {camera.metersPerPixel < MAX_SIDE_STREET_METERS_PER_PIXEL &&
        drawStreets(false, 22)}
      {drawStreets(true, 48)}
      {routeLine && (
        <path
          data-testid="route-line"
          d={buildPath(routeLine.coordinates)}
          stroke={routeLine.color}
          strokeWidth={5}
        />
      )}
    </svg>
  );
}
