// expo-location's web layer drops a watch's errors, asks for positions of any age, and loses its watch when its own
// ids and the browser's differ. So the web build uses the browser's API, and only that.
import type { LocationAccess, Reading, Sensor } from './sensor-types';

type Listener = { onReading: (reading: Reading) => void; onRefusal: () => void };

const listeners = new Set<Listener>();
let watchId: number | null = null;
/** Safari goes on answering "prompt" after the user has chosen, so the last real outcome is kept. */
let outcome: LocationAccess = 'unasked';

const isSupported = () => window.isSecureContext && 'geolocation' in navigator;
const queryPermission = async () => navigator.permissions.query({ name: 'geolocation' });

function handlePosition({ coords }: GeolocationPosition) {
  outcome = 'precise';
  // With a maximumAge of 0 the browser vouches that this is current. Its timestamp may be that of the last change.
  const reading = { lat: coords.latitude, lng: coords.longitude, accuracy: coords.accuracy, takenAt: Date.now() };
  for (const listener of [...listeners]) listener.onReading({ ...reading, mocked: false });
}

function handleError(error: GeolocationPositionError) {
  // Any other error passes, and the watch carries on.
  if (error.code !== error.PERMISSION_DENIED) return;
  outcome = 'denied';
  for (const listener of [...listeners]) listener.onRefusal();
}

function clearWatch() {
  if (watchId !== null) navigator.geolocation.clearWatch(watchId);
  watchId = null;
}

/** Beside a running watch, Chromium answers no other request until the device moves. A new watch answers at once. */
function listen(listener: Listener) {
  listeners.add(listener);
  clearWatch();
  watchId = navigator.geolocation.watchPosition(handlePosition, handleError, {
    enableHighAccuracy: true,
    maximumAge: 0,
  });
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearWatch();
  };
}

export const sensor: Sensor = {
  async readAccess() {
    if (!isSupported()) return 'unsupported';
    const state = await queryPermission().then(
      (permission) => permission.state,
      () => 'prompt',
    );
    if (state === 'prompt') return outcome;
    return state === 'granted' ? 'precise' : 'denied';
  },

  async askAccess() {
    if (!isSupported()) return 'unsupported';
    // The time-out starts once the user has answered, so this waits for their answer and not for a fix.
    outcome = await new Promise<LocationAccess>((resolve) =>
      navigator.geolocation.getCurrentPosition(
        () => resolve('precise'),
        (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'precise'),
        { timeout: 1 },
      ),
    );
    return outcome;
  },

  openSettings: null,

  watch: (onReading, onRefusal) => listen({ onReading, onRefusal }),

  readNow: () =>
    new Promise((resolve, reject) => {
      const stop = listen({
        onReading(reading) {
          stop();
          resolve(reading);
        },
        onRefusal() {
          stop();
          reject(new Error('Location is refused'));
        },
      });
    }),

  onAccessChange(handler) {
    const permission = queryPermission().catch(() => null);
    void permission.then((status) => status?.addEventListener('change', handler));
    return () => void permission.then((status) => status?.removeEventListener('change', handler));
  },
};
