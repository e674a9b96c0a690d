import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { StoredPhoto } from '@item-sharing/shared/schemas';
import type { Viewer } from '../db/repositories/viewer.repository';
import type { Store } from '../db/store';
import { Refusal } from '../refusal';
import {
  photoFileName,
  photoUrlOf,
  thumbnailFileName,
} from '../views/photo.view';
import { encodePhoto } from './photo-encoding';
import { newSecret } from './secrets';
import { requireActive } from './standing';

export async function requireOwnPhotos(
  store: Store,
  viewer: Viewer,
  keys: string[],
  field: string,
): Promise<void> {
  if (!(await store.photos.allUploadedBy(viewer.key, keys))) {
    throw new Refusal(
      'photo_unknown',
      'A photo key is not one of your uploads.',
      field,
    );
  }
}

export class PhotoService {
  constructor(
    private readonly store: Store,
    private readonly photosDir: string,
  ) {}

  async save(viewer: Viewer, upload: Buffer): Promise<StoredPhoto> {
    requireActive(viewer);
    const { full, thumbnail } = await encodePhoto(upload);
    const key = newSecret();
    try {
      await writeFile(join(this.photosDir, photoFileName(key)), full, {
        flush: true,
      });
      await writeFile(join(this.photosDir, thumbnailFileName(key)), thumbnail, {
        flush: true,
      });
      await this.store.transaction(async store => {
        requireActive(await store.users.lock(viewer.key));
        await store.photos.insert({
          key,
          uploader_key: viewer.key,
          created_at: Date.now(),
        });
      });
    } catch (error) {
      await this.removeFiles([key]);
      throw error;
    }
    return { key, url: photoUrlOf(key) };
  }

  async removeFiles(keys: string[]): Promise<void> {
    const names = keys.flatMap(key => [
      photoFileName(key),
      thumbnailFileName(key),
    ]);
    await Promise.all(
      names.map(name => rm(join(this.photosDir, name), { force: true })),
    );
  }
}
