/** Calls back with an `accountStorage` key that another browser tab wrote, and its new value. Returns its own undoing. */
export type OnStoredByOtherTab = (handler: (key: string, value: string | null) => void) => () => void;

/** A phone runs one copy of the app. */
export const onStoredByOtherTab: OnStoredByOtherTab = () => () => undefined;
