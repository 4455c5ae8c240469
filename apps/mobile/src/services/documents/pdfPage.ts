/** A4, in points. */
export const PDF_PAGE = { width: 595, height: 842, margin: 42 } as const;

/** Adds the paper size and margins as CSS, which is how Chromium and Android's WebView take them. */
export function addPageRule(html: string): string {
  const { width, height, margin } = PDF_PAGE;
  const pageRule = `@page { size: ${width}pt ${height}pt; margin: ${margin}pt; }`;
  return html.replace('</head>', `<style>${pageRule}</style></head>`);
}
