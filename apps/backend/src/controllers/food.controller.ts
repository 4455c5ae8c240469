import type { RequestHandler } from 'express';
import type { Dependencies } from '../dependencies.js';
import { HttpError } from '../errors/httpError.js';
import { parseInput } from '../middleware/validate.js';
import type { FoodScanner } from '../services/food/foodScanner.js';
import { PhotoTooLargeError, ScannerBusyError } from '../services/food/photo/photoErrors.js';
import { foodTextSchema, type FoodScan } from '../validators/food.validator.js';

const BUSY_RETRY_AFTER_SECONDS = 5;

/** Resolves with null if `signal` aborts, which means that the client has gone. */
async function scanUploadedPhoto(
  foodScanner: FoodScanner,
  photo: Buffer,
  signal: AbortSignal,
): Promise<FoodScan | null> {
  try {
    return await foodScanner.scanPhoto(photo, signal);
  } catch (error) {
    if (signal.aborted) return null;
    if (error instanceof PhotoTooLargeError) {
      throw new HttpError('payload_too_large', error.message);
    }
    if (error instanceof ScannerBusyError) {
      throw new HttpError('scanner_busy', error.message, {
        retryAfterSeconds: BUSY_RETRY_AFTER_SECONDS,
      });
    }
    throw error;
  }
}

export function scanFood({ foodScanner }: Dependencies): RequestHandler {
  return async (request, response) => {
    const photo = request.file?.buffer;
    const text: unknown = request.body?.text;
    if ((photo === undefined) === (text === undefined)) {
      throw new HttpError('invalid_request', 'The body must hold exactly one of photo and text.');
    }
    const abortController = new AbortController();
    response.once('close', () => abortController.abort());

    const scan = photo
      ? await scanUploadedPhoto(foodScanner, photo, abortController.signal)
      : await foodScanner.scanText(parseInput(foodTextSchema, text, 'text'));
    if (!scan) return;
    if (scan.items.length === 0) {
      throw new HttpError('no_food_found', 'No food found');
    }
    response.json(scan);
  };
}
