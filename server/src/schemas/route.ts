import { z } from 'zod';

import { coordinateFields } from './fields.js';

const coordinateSchema = z.object(coordinateFields).meta({ id: 'Coordinate' });

export const routeRequestSchema = z
  .object({
    origin: coordinateSchema,
    destination: coordinateSchema,
    mode: z.enum(['walking', 'driving']).meta({ id: 'TravelMode' }),
  })
  .meta({ id: 'RouteRequest' });

export const routeSchema = z
  .object({
    distanceMeters: z.number().nonnegative(),
    durationSeconds: z.number().nonnegative(),
    polyline: z.array(coordinateSchema),
  })
  .meta({ id: 'Route' });

export type RouteRequest = z.infer<typeof routeRequestSchema>;
export type Route = z.infer<typeof routeSchema>;
