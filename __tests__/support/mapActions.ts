import { fireEvent, screen } from '@testing-library/react-native';

import { SAMPLE_USER_LOCATION } from '../../dev/sampleContent/city/streetGrid';
import type { Coordinate } from '../../src/types/feed';
import {
  createPhone,
  flushUpdates,
  launchApp,
  waitForRequests,
  type PhoneOptions,
  type TestPhone,
} from './renderApp';
import { pressTab } from './userActions';

const METERS_PER_LAT_DEGREE = 111_195;

/** Returns the coordinate `meters` north of the position that the fake phone reports. */
export function getCoordinateNorth(meters: number): Coordinate {
  const { lat, lon } = SAMPLE_USER_LOCATION;
  return { lat: lat + meters / METERS_PER_LAT_DEGREE, lon };
}

/** Creates a phone on which the location permission was granted earlier. */
export async function createLocatedPhone(options?: PhoneOptions) {
  const phone = await createPhone(options);
  phone.permissions.requested.add('location');
  return phone;
}

export async function launchMap(phone: TestPhone) {
  await launchApp(phone);
  await pressTab('Map');
}

export async function pressMap(coordinate: Coordinate) {
  fireEvent(screen.getByTestId('map'), 'press', coordinate);
  await flushUpdates();
}

export async function setOnline(phone: TestPhone, isOnline: boolean) {
  phone.networkMonitor.setOnline(isOnline);
  await waitForRequests();
}

/** Holds the result of the next call of `methodName`, and returns the function that releases it. */
export function deferNextResult<Name extends string, Argument, Result>(
  port: Record<NoInfer<Name>, (argument: Argument) => Promise<Result>>,
  methodName: Name,
) {
  const method = port[methodName];
  let releaseResult: () => void;
  const release = new Promise<void>(resolve => {
    releaseResult = resolve;
  });
  port[methodName] = async argument => {
    port[methodName] = method;
    const [result] = await Promise.all([method(argument), release]);
    return result;
  };
  return async () => {
    releaseResult();
    await flushUpdates();
  };
}
