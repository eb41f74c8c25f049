// Nothing here imports a test runner, so the server's tests and the browser's share it.
export * from './client';
export * from './clock';
export * from './person';
export * from './places';
export * from './server';
export * from './socket';
