import { expect, it } from 'vitest';
import { convertToHours, getSprintPdfFileName, renderSprintPdfHtml } from '../../src';
import { buildReflection, buildSprint } from '../builders/sprints';
import { buildReport } from './buildReport';

const COLOURS = {
  drive: 'red',
  foundation: 'blue',
  joy: 'green',
  text: 'black',
  textSecondary: 'grey',
  primary: 'navy',
  primaryMuted: 'azure',
  border: 'silver',
};

function renderHtml({ answers = {}, ...reportOptions } = {}) {
  const report = buildReport(reportOptions);
  return renderSprintPdfHtml({
    report,
    facts: [],
    answers: buildReflection(report.sprint, answers),
    dateRangeText: '1 – 28 January 2027',
    statusText: 'Completed',
    colours: COLOURS,
    formatHours: (minutes) => String(convertToHours(minutes)),
  });
}

it('names the file after the dates of the cycle', () => {
  expect(getSprintPdfFileName(buildSprint({ startDate: '2027-01-03' }))).toBe(
    'Moonlap-sprint-2027-01-03-to-2027-01-30.pdf',
  );
});

it('states the hours of a sphere against its plan', () => {
  expect(renderHtml({ entries: [{ sphere: 'joy', minutes: 150 }] })).toContain('2.5 of 8 h');
});

it('states the completion of each habit and of all', () => {
  const page = renderHtml({ habits: [{}, { missedDays: [1, 2, 3, 4, 5, 6, 7] }] });

  expect(page.match(/>\d+%</g)).toEqual(['>100%<', '>67%<', '>83%<']);
});

it('keeps a 5,000-character answer whole, with its line breaks', () => {
  const why = 'First line\nSecond.\n\n'.repeat(250);

  expect(renderHtml({ answers: { why } })).toContain(why);
});

it('states the price only for a sprint that was quit', () => {
  expect(renderHtml({ sprint: buildSprint({ status: 'quit' }) })).toContain(
    'No coffee for a month',
  );
  expect(renderHtml({ sprint: buildSprint({ status: 'completed' }) })).not.toContain(
    'No coffee for a month',
  );
});

it('loads nothing, so that it prints offline', () => {
  expect(renderHtml()).not.toMatch(/src=|href=|url\(|@import/);
});

it('scenario 18: names and answers stay plain text in the PDF', () => {
  const text = 'Читать 📚 <i>=1+1 &amp;';
  const page = renderHtml({
    sprint: buildSprint({ status: 'quit', reward: text, penalty: text }),
    habits: [{ name: text }],
    answers: { done: text, notDone: text, why: text, change: text },
  });

  expect(page.match(/Читать 📚 &#60;i&#62;=1\+1 &#38;amp;/g)).toHaveLength(7);
  expect(page).not.toContain('<i>');
});
