import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { buildReflection } from '../../../../packages/domain/test/builders/sprints';
import { openTab, pressButton } from '../support/device';
import { test } from '../support/sceneTest';
import { habitRecords } from './records/habits';
import { buildRunningSprintRecords } from './records/sprint';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../../screenshots/pdf');
const PARAGRAPH =
  'Mornings went well when the shoes stood by the door. Evenings were harder, because the day had used me up before I reached the guitar. ';

const LONG_ANSWERS = {
  'What did you do?': `${PARAGRAPH.repeat(4)}\n\n`.repeat(10).slice(0, 5000),
  'What did you not do?': 'Читать 📚\n每天读书\nقراءة كل يوم، ثم المشي.\n<b>bold</b> =1+1 &amp;',
  'Why?': 'a'.repeat(5000),
};

/** Exports from the open screen and prints the page as a phone would. */
async function capturePdf(page: Page, name: string) {
  const downloadEvent = page.waitForEvent('download');
  await pressButton(page, 'Export PDF');
  const pdfPage = await page.context().newPage();
  await pdfPage.setContent(await readFile(await (await downloadEvent).path(), 'utf8'));
  await pdfPage.pdf({ path: path.join(OUTPUT_DIRECTORY, `${name}.pdf`), preferCSSPageSize: true });
  await pdfPage.close();
}

test('the PDF, with short and with long answers', async ({ page, openScene }) => {
  const records = buildRunningSprintRecords(23);
  await openScene({
    plan: 'premium',
    ...habitRecords,
    ...records,
    reflections: [buildReflection(records.sprints[0])],
  });
  await openTab(page, 'Sprint');
  await capturePdf(page, 'sprint');

  for (const [question, answer] of Object.entries(LONG_ANSWERS)) {
    await page.getByLabel(question).fill(answer);
  }
  await pressButton(page, 'Finish');
  await capturePdf(page, 'sprint-long-answers');
});
