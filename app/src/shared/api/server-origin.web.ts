export const serverOrigin = location.origin;
