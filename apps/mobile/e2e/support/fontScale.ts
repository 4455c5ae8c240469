import type { Page } from '@playwright/test';

/** Runs in the page. A browser ignores the text size for sizes in pixels, so this scales each text. */
async function scaleTexts(fontScale: number) {
  document.documentElement.style.fontSize = `${16 * fontScale}px`;
  window.visualViewport.dispatchEvent(new Event('resize'));
  await new Promise((resolve) => setTimeout(resolve, 100));

  /** The scaling props never reach the DOM, so they are read from the element's React component. */
  function getMaxScale(element: Element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (
      let fiber = element[fiberKey].return;
      typeof fiber.type !== 'string';
      fiber = fiber.return
    ) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false || maxFontSizeMultiplier) {
        return allowFontScaling === false ? 1 : maxFontSizeMultiplier;
      }
    }
    return Infinity;
  }

  document.getElementById('font-scale')?.remove();
  if (fontScale === 1) {
    return;
  }
  document
    .querySelectorAll('[data-text-index]')
    .forEach((element) => element.removeAttribute('data-text-index'));
  const rules = [
    ...document.querySelectorAll<HTMLElement>(
      'div[dir=auto], span[class], h1, h2, h3, input, textarea',
    ),
  ].map((element, index) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = Math.min(fontScale, getMaxScale(element));
    element.dataset.textIndex = String(index);
    return `[data-text-index="${index}"] { font-size: calc(${fontSize} * ${scale}) !important; line-height: calc(${lineHeight} * ${scale}) !important }`;
  });
  document.head.insertAdjacentHTML(
    'beforeend',
    `<style id="font-scale">${rules.join('\n')}</style>`,
  );
}

/** Approximates the phone's text size setting for what the page shows now. */
export function setFontScale(page: Page, fontScale: number) {
  return page.evaluate(scaleTexts, fontScale);
}
