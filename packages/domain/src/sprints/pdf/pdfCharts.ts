import { listRingArcs } from '../ringArcs';
import { SPRINT_TOTAL_HOURS } from '../setup';
import { html, type Markup } from './markup';
import type { SprintPdfContent } from './pdfContent';

const RING_SIZE = 152;
const RING_STROKE_WIDTH = 16;
const TRACK_OPACITY = 0.18;

export function renderRing({ report, colours, formatHours }: SprintPdfContent): Markup {
  const arcs = listRingArcs(report.energies, RING_SIZE, RING_STROKE_WIDTH).map(
    ({ sphere, path, length, fraction }) => html`
      <path d="${path}" stroke="${colours[sphere]}" stroke-opacity="${TRACK_OPACITY}" />
      ${fraction > 0 && html`<path d="${path}" stroke="${colours[sphere]}" stroke-dasharray="${length * fraction} ${length * 2}" />`}
    `,
  );
  return html`
    <svg width="${RING_SIZE}" height="${RING_SIZE}" text-anchor="middle">
      <g fill="none" stroke-width="${RING_STROKE_WIDTH}" stroke-linecap="round">${arcs}</g>
      <text x="50%" y="53%" font-size="32" font-weight="800" fill="${colours.text}">
        ${formatHours(report.loggedMinutes)}
      </text>
      <text x="50%" y="65%" font-size="12" fill="${colours.textSecondary}">
        of ${SPRINT_TOTAL_HOURS} hours
      </text>
    </svg>
  `;
}

export function renderBar(fraction: number, colour: string): Markup {
  return html`
    <svg width="100%" height="8" fill="${colour}">
      <rect width="100%" height="8" rx="4" fill-opacity="${TRACK_OPACITY}" />
      <rect width="${Math.min(1, fraction) * 100}%" height="8" rx="4" />
    </svg>
  `;
}
