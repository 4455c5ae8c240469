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

/** The title band. It is SVG, because a printed CSS background may be dropped under white text. */
export function renderHeader({ dateRangeText, statusText, colours }: SprintPdfContent): Markup {
  return html`
    <svg width="100%" height="96" fill="white">
      <rect width="100%" height="96" rx="18" fill="${colours.primary}" />
      <text x="24" y="35" font-size="13" font-weight="600">Moonlap sprint · ${statusText}</text>
      <text x="24" y="69" font-size="28" font-weight="800">${dateRangeText}</text>
      <svg x="100%" overflow="visible">
        <path d="M-58 26A24 24 0 1 0-29.3 54.7A20.8 20.8 0 0 1-58 26Z" />
      </svg>
    </svg>
  `;
}
