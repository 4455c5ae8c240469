import type { RequestHandler } from 'express';
import type { Dependencies } from '../dependencies.js';
import { getSeasonalThemes } from '../services/theme.service.js';

export function getRemoteConfig({ clock, config }: Dependencies): RequestHandler {
  return (_request, response) => {
    response.json({
      freeChallengesUntil: config.freeChallengesUntil,
      activeThemes: config.activeThemes ?? getSeasonalThemes(clock.getNow()),
    });
  };
}
