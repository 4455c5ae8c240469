import type { RequestHandler } from 'express';
import multer from 'multer';
import { HttpError } from '../errors/httpError.js';

const MAX_PHOTO_BYTES = 5 * 1024 * 1024;
const MAX_TEXT_BYTES = 32 * 1024;
const MAX_BODY_BYTES = MAX_PHOTO_BYTES + MAX_TEXT_BYTES;

/** Memory storage: a photo never reaches the disk. */
const parseMultipart = multer({
  storage: multer.memoryStorage(),
  limits: { fileSize: MAX_PHOTO_BYTES, fieldSize: MAX_TEXT_BYTES, files: 1, fields: 1 },
}).single('photo');

function buildTooLargeError(): HttpError {
  return new HttpError('payload_too_large', `photo must have at most ${MAX_PHOTO_BYTES} bytes.`);
}

function convertUploadError(error: unknown): HttpError {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return buildTooLargeError();
  }
  const message = 'The body must be multipart, with a photo file or up to 500 characters of text.';
  return new HttpError('invalid_request', message, { cause: error });
}

/** Sets `request.file` and `request.body`. A declared length over the limit is refused unread. */
export const readFoodUpload: RequestHandler = (request, response, next) => {
  if (Number(request.headers['content-length']) > MAX_BODY_BYTES) {
    throw buildTooLargeError();
  }
  parseMultipart(request, response, (error: unknown) => {
    next(error ? convertUploadError(error) : undefined);
  });
};
