// Runs in the browser, before the app, and only in the demo's copy of the page. It stands in for the browser's
// geolocation and adds a bar in which to choose the position.
import { latLngInput } from '@hereabouts/contract';
import { SPOTS } from './places';
import { SAMPLE_PASSWORD } from './samples';

type Spot = (typeof SPOTS)[number];

const STORAGE_KEY = 'hereabouts-demo-position';
const TYPED = 'Coordinates…';

const saved = sessionStorage.getItem(STORAGE_KEY);
let spot = (saved ? JSON.parse(saved) : SPOTS[0]) as Spot;

const watchers = new Map<number, PositionCallback>();
let lastWatchId = 0;

function report(callback: PositionCallback) {
  const coords = { latitude: spot.lat, longitude: spot.lng, accuracy: spot.accuracy };
  callback({ coords, timestamp: Date.now() } as GeolocationPosition);
}

const geolocation: Geolocation = {
  getCurrentPosition: (callback) => void setTimeout(() => report(callback)),
  watchPosition(callback) {
    const id = ++lastWatchId;
    watchers.set(id, callback);
    setTimeout(() => watchers.has(id) && report(callback));
    return id;
  },
  clearWatch: (id) => void watchers.delete(id),
};
Object.defineProperty(navigator, 'geolocation', { value: geolocation });

const queryBrowser = navigator.permissions.query.bind(navigator.permissions);
navigator.permissions.query = async (descriptor) =>
  descriptor.name === 'geolocation'
    ? (Object.assign(new EventTarget(), { state: 'granted' }) as PermissionStatus)
    : queryBrowser(descriptor);

function moveTo(next: Spot) {
  spot = next;
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify(spot));
  for (const callback of [...watchers.values()]) report(callback);
}

const BAR = `<aside id="demo-bar" aria-label="Demo">
  <label>Demo position <select></select></label>
  <input aria-label="Latitude, longitude" size="18">
  <p>Sign in with any number, such as +1 201 555 0123. Locked rooms open with “${SAMPLE_PASSWORD}”.</p>
</aside>`;

function showBar() {
  document.body.insertAdjacentHTML('afterbegin', BAR);
  const select = document.querySelector('#demo-bar select') as HTMLSelectElement;
  const typed = document.querySelector('#demo-bar input') as HTMLInputElement;
  select.append(...[...SPOTS.map(({ name }) => name), TYPED].map((name) => new Option(name)));
  select.value = spot.name;
  typed.hidden = spot.name !== TYPED;
  const showCoordinates = () => (typed.value = `${spot.lat.toFixed(5)}, ${spot.lng.toFixed(5)}`);
  showCoordinates();

  select.addEventListener('change', () => {
    const chosen = SPOTS.find(({ name }) => name === select.value);
    typed.hidden = Boolean(chosen);
    if (chosen) moveTo(chosen);
    else typed.focus();
    showCoordinates();
  });
  typed.addEventListener('change', () => {
    const [lat, lng, ...rest] = typed.value
      .trim()
      .split(/[,\s]+/)
      .map(Number);
    const place = rest.length === 0 ? latLngInput.safeParse({ lat, lng }).data : undefined;
    typed.setCustomValidity(place ? '' : 'Enter a latitude and a longitude, such as 51.5058, -0.1164.');
    typed.reportValidity();
    if (place) moveTo({ name: TYPED, ...place, accuracy: 10 });
  });
}

document.addEventListener('DOMContentLoaded', showBar);
