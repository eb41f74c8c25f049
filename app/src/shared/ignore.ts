/** For `.catch`, where the app goes on just as well after a failure. */
export const ignore = () => undefined;
