import { useEffect } from 'react';
import { startPinging } from './pings';
import { startTracking } from './tracking';

/** Follows and pings the user's position for as long as the session lasts. */
export function PositionTracking() {
  useEffect(() => startPinging(), []);
  useEffect(() => startTracking(), []);
  return null;
}
