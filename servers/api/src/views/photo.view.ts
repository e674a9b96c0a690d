export const PHOTOS_PATH = '/media/';

export const photoFileName = (key: string): string => `${key}.jpg`;
export const thumbnailFileName = (key: string): string => `${key}.thumb.jpg`;

export const photoUrlOf = (key: string): string =>
  PHOTOS_PATH + photoFileName(key);

export function thumbnailUrlOf(key: string | null): string | null {
  return key === null ? null : PHOTOS_PATH + thumbnailFileName(key);
}
