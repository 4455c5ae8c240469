import { loadAndCompile, Tensor } from '@litertjs/core';
import { decodeSquare } from './image.js';
import { initialiseLiteRt } from './liteRt.js';
import { readDishModelFile, readObjectModelFile, type ModelFile } from './modelFiles.js';

export interface Prediction {
  label: string;
  probability: number;
}

/** A label may occur twice. Both lists are empty for an image that cannot be decoded. */
export interface PhobuildPredictions {
  dishes: Prediction[];
  objects: Prediction[];
}

const DISH_INPUT_SIDE_LENGTH = 192;
const DISH_PROBABILITY_SCALE = 1 / 256;
const CLOSE_UP_ZOOM = 4 / 3;
const OBJECT_INPUT_SIDE_LENGTH = 299;
const OBJECT_LOGIT_SCALE = 0.075975;
const MIN_REPORTED_PROBABILITY = 0.0005;

function scaleDishOutputs(outputs: number[]): number[] {
  return outputs.map((output) => output * DISH_PROBABILITY_SCALE);
}

function applyObjectSoftmax(outputs: number[]): number[] {
  const weights = outputs.map((output) => Math.exp(output * OBJECT_LOGIT_SCALE));
  const totalWeight = weights.reduce((sum, weight) => sum + weight, 0);
  return weights.map((weight) => weight / totalWeight);
}

async function compileClassifier(
  { bytes, labels }: ModelFile,
  sideLength: number,
  convertToProbabilities: (outputs: number[]) => number[],
): Promise<(photo: Buffer, zoom?: number) => Promise<Prediction[]>> {
  const model = await loadAndCompile(bytes, { accelerator: 'wasm' });
  return async (photo, zoom) => {
    const pixels = await decodeSquare(photo, sideLength, zoom);
    if (!pixels) return [];
    const input = new Tensor(new Uint8Array(pixels), [1, sideLength, sideLength, 3]);
    const outputTensors = await model.run(input);
    const outputs = outputTensors.flatMap((tensor) => [...tensor.toTypedArray()]);
    for (const tensor of [input, ...outputTensors]) tensor.delete();
    return convertToProbabilities(outputs)
      .map((probability, index) => ({ label: labels[index] ?? '', probability }))
      .filter(({ probability }) => probability >= MIN_REPORTED_PROBABILITY);
  };
}

/** Loads both models, once in a process. Inference blocks its thread, so only the worker calls this. */
export async function loadPhotoClassifier(): Promise<
  (photo: Buffer) => Promise<PhobuildPredictions>
> {
  await initialiseLiteRt();
  const classifyDish = await compileClassifier(
    await readDishModelFile(),
    DISH_INPUT_SIDE_LENGTH,
    scaleDishOutputs,
  );
  const classifyObject = await compileClassifier(
    await readObjectModelFile(),
    OBJECT_INPUT_SIDE_LENGTH,
    applyObjectSoftmax,
  );
  return async (photo) => {
    // The mean of two views names the dish more often than either alone.
    const dishes = [...(await classifyDish(photo)), ...(await classifyDish(photo, CLOSE_UP_ZOOM))];
    return {
      dishes: dishes.map(({ label, probability }) => ({ label, probability: probability / 2 })),
      objects: await classifyObject(photo),
    };
  };
}
