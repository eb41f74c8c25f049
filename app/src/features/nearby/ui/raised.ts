/** The shadow of whatever floats over the map or the list. */
export const RAISED = { boxShadow: '0 2px 12px rgba(0, 0, 0, 0.18)' };
