import { ApiError, type ApiClient, type FoodScan } from '@moonlap/api-client';
import { INPUT_LIMITS, type Range } from '@moonlap/domain';
import { z } from 'zod';
import type { Photo } from '../../services/camera/camera';

const SCAN_TIMEOUT_MS = 20_000;

export type ScanInput = { source: 'text'; text: string } | { source: 'photo'; photo: Photo };

export interface ScanRequest {
  input: ScanInput;
  controller: AbortController;
}

function buildNumberSchema({ min, max }: Range): z.ZodNumber {
  return z.number().min(min).max(max);
}

const candidateSchema = z.object({
  name: z.string().min(1),
  portion: z.string(),
  weightGrams: buildNumberSchema(INPUT_LIMITS.foodWeightGrams),
  kcal: buildNumberSchema(INPUT_LIMITS.foodKcal),
  protein: buildNumberSchema(INPUT_LIMITS.foodMacroGrams),
  fat: buildNumberSchema(INPUT_LIMITS.foodMacroGrams),
  carbs: buildNumberSchema(INPUT_LIMITS.foodMacroGrams),
});

const scanSchema: z.ZodType<FoodScan> = z.object({
  items: z.array(candidateSchema.extend({ alternatives: z.array(candidateSchema) })).min(1),
  unrecognised: z.array(z.string()),
});

function buildScanForm(input: ScanInput): FormData {
  const form = new FormData();
  if (input.source === 'photo') {
    input.photo.appendToForm(form, 'photo');
  } else {
    form.append('text', input.text);
  }
  return form;
}

/** Rejects with `ApiError`: `timeout` after 20 s, and `no_food_found` for an unreadable result. */
export async function requestScan(
  api: ApiClient,
  { input, controller }: ScanRequest,
): Promise<FoodScan> {
  // The HTTP client's timeout counts only idle time on iOS, so a slow upload would exceed it.
  let timer: ReturnType<typeof setTimeout>;
  const timeout = new Promise<never>((_, reject) => {
    timer = setTimeout(() => {
      reject(new ApiError('timeout', `The scan exceeded ${SCAN_TIMEOUT_MS} ms`));
      controller.abort();
    }, SCAN_TIMEOUT_MS);
  });
  const response = await Promise.race([
    timeout,
    api.scanFood(buildScanForm(input), controller.signal),
  ]).finally(() => clearTimeout(timer));

  const { data: scan } = scanSchema.safeParse(response);
  if (!scan) {
    throw new ApiError('no_food_found', 'The response does not match the FoodScan schema');
  }
  return scan;
}
