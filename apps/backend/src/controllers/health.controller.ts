import type { RequestHandler } from 'express';
import type { Dependencies } from '../dependencies.js';

export function getHealth({ dataSource }: Dependencies): RequestHandler {
  return async (_request, response) => {
    await dataSource.query('SELECT 1');
    response.json({ status: 'ok' });
  };
}
