import { html, type Markup } from './markup';
import type { SprintPdfColours } from './pdfContent';

/**
 * iOS prints through WKWebView, which may drop backgrounds and breaks only plain blocks and table
 * rows reliably. So text is dark on white, charts are SVG, and long content is never in a flexbox.
 */
export function renderStyles(colours: SprintPdfColours): Markup {
  // prettier-ignore
  return html`<style>
    * { box-sizing: border-box; margin: 0; padding: 0; }
    html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body { padding: 0 2px; font: 14px/1.5 -apple-system, Roboto, 'Noto Sans', 'Helvetica Neue', Arial, sans-serif; color: ${colours.text}; overflow-wrap: anywhere; }
    h2 { margin: 20px 0 6px; font-size: 11px; letter-spacing: 1.2px; text-transform: uppercase; color: ${colours.textSecondary}; }
    h3 { margin-bottom: 2px; font-size: 15px; color: ${colours.primary}; }
    h2, h3 { page-break-after: avoid; }
    table { width: 100%; border-collapse: collapse; table-layout: fixed; }
    tr, .panel, .unbroken { page-break-inside: avoid; }
    td { padding: 5px 0; vertical-align: middle; }
    svg { display: block; }
    .secondary { color: ${colours.textSecondary}; }
    .panel { margin-top: 14px; padding: 12px 22px; border: 1px solid ${colours.border}; border-radius: 18px; }
    .ring { width: 184px; }
    .bar { width: 34%; padding-left: 16px; }
    .count { width: 84px; text-align: right; }
    .percent { width: 56px; text-align: right; font-weight: 700; }
    .sphere td { padding: 7px 0 4px; }
    .hours { width: 110px; text-align: right; }
    .total td { border-top: 1px solid ${colours.border}; font-weight: 700; }
    .facts { margin-top: 14px; }
    .facts span { display: inline-block; margin: 0 6px 6px 0; padding: 3px 12px; border-radius: 14px; font-size: 13px; background: ${colours.primaryMuted}; }
    .stake { padding: 12px 22px; font-size: 17px; font-weight: 700; background: ${colours.primaryMuted}; }
    .stake h2 { margin: 0; }
    .answer { margin-top: 13px; }
    .user-text { white-space: pre-wrap; unicode-bidi: plaintext; orphans: 3; widows: 3; }
  </style>`;
}
