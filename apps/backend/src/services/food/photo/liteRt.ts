import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { compileFunction } from 'node:vm';
import { loadLiteRt } from '@litertjs/core';
import { resolvePackageFile } from '../dataFiles.js';

/** Evaluates LiteRT's Emscripten loader, a CommonJS script inside an ES module package. */
function importScripts(scriptPath: string): void {
  const module = { exports: {} };
  const parameterNames = ['module', 'exports', 'require', '__dirname', '__filename'];
  const runScript = compileFunction(readFileSync(scriptPath, 'utf8'), parameterNames);
  runScript(module, module.exports, createRequire(scriptPath), dirname(scriptPath), scriptPath);
  Object.assign(globalThis, { ModuleFactory: module.exports });
}

/** LiteRT targets browsers, so the globals of a web worker exist while it loads. */
export async function initialiseLiteRt(): Promise<void> {
  const wasmDirectory = dirname(resolvePackageFile('@litertjs/core/wasm/litert_wasm_internal.js'));
  Object.assign(globalThis, { self: globalThis, importScripts });
  try {
    await loadLiteRt(wasmDirectory);
  } finally {
    Reflect.deleteProperty(globalThis, 'self');
    Reflect.deleteProperty(globalThis, 'importScripts');
  }
}
