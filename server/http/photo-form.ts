import type {} from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { ApiError } from './api-error';
import { MAX_PHOTO_BYTES, tooLarge, unsupportedType } from './limits';

const limits = {
  files: 1,
  fields: 8,
  parts: 9,
  fieldSize: 1024,
  fileSize: MAX_PHOTO_BYTES,
};

async function readParts(request: FastifyRequest) {
  const fields: Record<string, unknown> = {};
  let photo: Buffer | undefined;
  try {
    for await (const part of request.parts({ limits })) {
      if (part.type === 'field') {
        fields[part.fieldname] = part.value;
      } else {
        const bytes = await part.toBuffer();
        photo = part.fieldname === 'photo' ? bytes : undefined;
      }
    }
  } catch (error) {
    const { RequestFileTooLargeError } = request.server.multipartErrors;
    throw error instanceof RequestFileTooLargeError
      ? tooLarge('photo', MAX_PHOTO_BYTES)
      : new ApiError(
          'invalid_input',
          `The form is malformed, or has more than one file and ${limits.fields} fields.`,
        );
  }
  return { fields, photo };
}

/** The most memory that reading this request's photo can take. */
export function photoBytes(request: FastifyRequest): number {
  return Number(request.headers['content-length'] ?? MAX_PHOTO_BYTES);
}

export function checkPhotoHeaders(request: FastifyRequest): void {
  if (!request.isMultipart()) {
    throw unsupportedType();
  }
  if (photoBytes(request) > MAX_PHOTO_BYTES) {
    throw tooLarge('photo', MAX_PHOTO_BYTES);
  }
}

export async function readPhotoForm(request: FastifyRequest) {
  const { fields, photo } = await readParts(request);
  if (!photo) {
    throw new ApiError('invalid_input', 'photo: Expected a file');
  }
  return { fields, photo };
}
