export const canDrawTiles = (): boolean => true;

/** As an image, since a tile server need not allow other origins to fetch from it. */
export const tileLoads = (url: string): Promise<boolean> =>
  new Promise((resolve) => {
    Object.assign(new Image(), { onload: () => resolve(true), onerror: () => resolve(false), src: url });
  });
