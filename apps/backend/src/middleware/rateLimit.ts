import { isIPv6 } from 'node:net';
import type { Request, RequestHandler } from 'express';
import ipaddr from 'ipaddr.js';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { RateLimit, RateLimitName } from '../config/appConfig.js';
import type { Dependencies } from '../dependencies.js';
import { consumeOrThrow, enforceRateLimit } from '../services/rateLimit.service.js';
import { getAuthenticatedUser } from './authenticate.js';

/** One IPv6 subscriber controls a whole /64 network, so its addresses share a key. */
function getIpKey({ ip = 'unknown' }: Request): string {
  if (!isIPv6(ip) || !ipaddr.isValid(ip)) {
    return ip;
  }
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

/** Limits requests by IP address in this process's memory, at no cost to the database. */
export function limitInMemoryByIp({ maxCount, windowSeconds }: RateLimit): RequestHandler {
  const limiter = new RateLimiterMemory({ points: maxCount, duration: windowSeconds });
  return async (request, _response, next) => {
    await consumeOrThrow(limiter, getIpKey(request));
    next();
  };
}

export function limitByIp(dependencies: Dependencies, name: RateLimitName): RequestHandler {
  return async (request, _response, next) => {
    await enforceRateLimit(dependencies, name, getIpKey(request));
    next();
  };
}

/** Must follow the authenticate middleware. */
export function limitByUser(dependencies: Dependencies, name: RateLimitName): RequestHandler {
  return async (_request, response, next) => {
    await enforceRateLimit(dependencies, name, getAuthenticatedUser(response).id);
    next();
  };
}
