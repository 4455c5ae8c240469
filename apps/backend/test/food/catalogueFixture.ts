import { loadCatalogue } from '../../src/services/food/catalogue/catalogue.js';
import { loadUsdaTable } from '../../src/services/food/catalogue/usdaTable.js';
import { loadTextScanner } from '../../src/services/food/text/textScanner.js';

export const usdaTable = await loadUsdaTable();
export const catalogue = await loadCatalogue(usdaTable);
export const scanText = await loadTextScanner(catalogue, usdaTable);
