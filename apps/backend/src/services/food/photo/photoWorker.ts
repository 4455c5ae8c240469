// Entry point of the worker process: one photo a message, answered with its predictions.
// An error ends the process, and PhotoWorkerQueue starts another.
import { loadPhotoClassifier } from './photoClassifier.js';

const classifierPromise = loadPhotoClassifier();

process.on('message', async (photo: Buffer) => {
  const classifyPhoto = await classifierPromise;
  process.send?.(await classifyPhoto(photo));
});
process.on('disconnect', () => process.exit());
