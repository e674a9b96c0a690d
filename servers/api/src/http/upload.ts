import { LIMITS } from '@item-sharing/shared/rules';
import type { FastifyRequest } from 'fastify';
import { Refusal } from '../refusal';

/** The bytes of the multipart field `file`. Its name and declared type are not looked at. */
export async function uploadedPhoto(request: FastifyRequest): Promise<Buffer> {
  try {
    const part = await request.file({
      limits: {
        fileSize: LIMITS.photoBytes,
        files: 1,
        fields: 10,
        fieldSize: 1024,
      },
    });
    if (part?.fieldname === 'file') return await part.toBuffer();
  } catch (error) {
    if (
      error instanceof request.server.multipartErrors.RequestFileTooLargeError
    ) {
      throw new Refusal(
        'photo_too_large',
        `A photo has at most ${LIMITS.photoBytes} bytes.`,
        'file',
      );
    }
  }
  throw new Refusal(
    'invalid_request',
    'Send the photo as the multipart field "file".',
    'file',
  );
}
