import type { FoodScan } from '../../validators/food.validator.js';
import { loadCatalogue } from './catalogue/catalogue.js';
import { loadUsdaTable } from './catalogue/usdaTable.js';
import { loadPhotoLabels } from './photo/photoLabels.js';
import { buildPhotoScan } from './photo/photoScan.js';
import { PhotoWorkerQueue, type PhotoWorkerOptions } from './photo/photoWorkerQueue.js';
import { loadTextScanner } from './text/textScanner.js';

/** A scan that finds no food resolves with no items. */
export interface FoodScanner {
  scanText(text: string): Promise<FoodScan>;
  /** Rejects with `PhotoTooLargeError`, `ScannerBusyError` or the reason of `signal`. */
  scanPhoto(photo: Buffer, signal?: AbortSignal): Promise<FoodScan>;
  /** Stops the photo worker. */
  close(): Promise<void>;
}

/** Returns a function that calls `load` on first use, and again only if that failed. */
function loadLazily<Value>(load: () => Promise<Value>): () => Promise<Value> {
  let valuePromise: Promise<Value> | undefined;
  return () =>
    (valuePromise ??= load().catch((error: unknown) => {
      valuePromise = undefined;
      throw error;
    }));
}

/** Tables, models and the image library load on first use, so the server starts without them. */
export function createFoodScanner(workerOptions: PhotoWorkerOptions = {}): FoodScanner {
  const workerQueue = new PhotoWorkerQueue(workerOptions);
  const getUsdaTable = loadLazily(loadUsdaTable);
  const getCatalogue = loadLazily(async () => loadCatalogue(await getUsdaTable()));
  const getPhotoLabels = loadLazily(async () => loadPhotoLabels(await getCatalogue()));
  const getTextScanner = loadLazily(async () =>
    loadTextScanner(await getCatalogue(), await getUsdaTable()),
  );

  return {
    async scanText(text) {
      const scanText = await getTextScanner();
      return scanText(text);
    },
    async scanPhoto(photo, signal) {
      const { isSupportedImage } = await import('./photo/image.js');
      if (!(await isSupportedImage(photo))) return { items: [], unrecognised: [] };
      const [predictions, photoLabels] = await Promise.all([
        workerQueue.classifyPhoto(photo, signal),
        getPhotoLabels(),
      ]);
      return buildPhotoScan(predictions, photoLabels);
    },
    close: () => workerQueue.close(),
  };
}
