// Usage: npm run evaluate-food                  the typed meals in scripts/foodEvaluation/
//        npm run evaluate-food -- <directory>   photos in <directory>/<label>/
import { resolve } from 'node:path';
import { createFoodScanner } from '../src/services/food/foodScanner.js';
import { evaluatePhotos } from './foodEvaluation/evaluatePhotos.js';
import { evaluateTypedMeals } from './foodEvaluation/evaluateTypedMeals.js';

const [photoDirectory] = process.argv.slice(2);
const foodScanner = createFoodScanner();
try {
  if (photoDirectory) {
    // npm runs scripts in the package's directory; INIT_CWD is where the command was typed.
    await evaluatePhotos(foodScanner, resolve(process.env.INIT_CWD ?? '', photoDirectory));
  } else {
    await evaluateTypedMeals(foodScanner, 'tuning-meals.txt');
    await evaluateTypedMeals(foodScanner, 'held-out-meals.txt');
  }
} finally {
  await foodScanner.close();
}
