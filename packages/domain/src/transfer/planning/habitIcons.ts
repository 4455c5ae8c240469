const DEFAULT_ICON = '🎯';

const ICON_PATTERNS: [icon: string, pattern: RegExp][] = [
  ['🏃', /\b(run|running|jog\w*)\b/i],
  ['🚶', /\b(walk\w*|steps)\b/i],
  ['🚴', /\b(cycl\w*|bike)\b/i],
  ['🏊', /\bswim/i],
  ['💪', /\b(gym|work ?out|exercise|push-? ?ups?|pull-? ?ups?)\b/i],
  ['🧘', /\b(meditat|yoga|stretch)/i],
  ['📚', /\b(read|reading|books?)\b/i],
  ['✍️', /\b(writ|journal|diary)/i],
  ['🎓', /\b(study|learn)/i],
  ['🎸', /\bguitar/i],
  ['🎹', /\bpiano/i],
  ['⏰', /\b(wake|get up)\b/i],
  ['😴', /\b(sleep|bed|bedtime)\b/i],
  ['💧', /\b(drink.*water|hydrat)/i],
  ['🦷', /\b(floss|teeth)/i],
  ['💊', /\b(vitamin|medic|pill)/i],
  ['🚭', /\bsmok/i],
];

/** Other apps export no icon. Returns one that suits an English name, or a neutral one. */
export function suggestHabitIcon(name: string): string {
  return ICON_PATTERNS.find(([, pattern]) => pattern.test(name))?.[0] ?? DEFAULT_ICON;
}
