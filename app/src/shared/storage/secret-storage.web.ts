export const readSecret = async (key: string): Promise<string | null> => localStorage.getItem(key);

export const writeSecret = async (key: string, value: object | null): Promise<void> =>
  value ? localStorage.setItem(key, JSON.stringify(value)) : localStorage.removeItem(key);
