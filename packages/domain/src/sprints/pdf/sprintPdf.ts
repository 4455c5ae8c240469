import type { Sprint } from '@moonlap/api-client';
import { getSprintDate, SPRINT_CYCLE_DAYS } from '../phases';
import { REFLECTION_QUESTIONS } from '../reflection';
import { SPHERE_DESCRIPTIONS, SPHERE_NAMES } from '../spheres';
import { html, type Markup } from './markup';
import { renderBar, renderHeader, renderRing } from './pdfCharts';
import type { SprintPdfContent } from './pdfContent';
import { renderStyles } from './pdfStyles';

/** An answer up to this many code units stays on one page with its question. */
const MAX_UNBROKEN_ANSWER_LENGTH = 600;

export function getSprintPdfFileName({ startDate }: Sprint): string {
  return `Moonlap-sprint-${startDate}-to-${getSprintDate(startDate, SPRINT_CYCLE_DAYS)}.pdf`;
}

function renderEnergy(content: SprintPdfContent): Markup {
  const { report, colours, formatHours } = content;
  const sphereRows = report.energies.map(
    ({ sphere, loggedMinutes, plannedMinutes, fraction }) => html`
      <table class="sphere">
        <tr>
          <td>
            <b>${SPHERE_NAMES[sphere]}</b>
            <span class="secondary">· ${SPHERE_DESCRIPTIONS[sphere]}</span>
          </td>
          <td class="hours">
            <b>${`${formatHours(loggedMinutes)} of ${formatHours(plannedMinutes)} h`}</b>
          </td>
        </tr>
      </table>
      ${renderBar(fraction, colours[sphere])}
    `,
  );
  return html`
    <div class="panel">
      <table>
        <tr>
          <td class="ring">${renderRing(content)}</td>
          <td>${sphereRows}</td>
        </tr>
      </table>
    </div>
  `;
}

function renderHabits({ report: { habitResults, completion }, colours }: SprintPdfContent): Markup {
  if (completion.percent === null) {
    return html`<p class="secondary">No habits were due during this sprint.</p>`;
  }
  const habitRows = habitResults.map(
    ({ habit, doneCount, dueCount, percent }) => html`
      <tr>
        <td>${habit.icon}&ensp;<bdi>${habit.name}</bdi></td>
        <td class="bar">${renderBar(percent / 100, habit.colour)}</td>
        <td class="count secondary">${doneCount} of ${dueCount}</td>
        <td class="percent">${percent}%</td>
      </tr>
    `,
  );
  return html`
    <table>
      ${habitRows}
      <tr class="total">
        <td>All habits</td>
        <td class="bar">${renderBar(completion.percent / 100, colours.primary)}</td>
        <td class="count">${completion.doneCount} of ${completion.dueCount}</td>
        <td class="percent">${completion.percent}%</td>
      </tr>
    </table>
  `;
}

function renderUserText(text: string): Markup {
  // prettier-ignore
  return html`<p class="user-text" dir="auto">${text}</p>`;
}

function renderStake(title: string, text: string): Markup {
  return html`
    <div class="panel stake">
      <h2>${title}</h2>
      ${renderUserText(text)}
    </div>
  `;
}

function renderAnswers({ answers }: SprintPdfContent): Markup[] {
  return REFLECTION_QUESTIONS.map(
    ({ key, question }, index) => html`
      <div class="answer ${answers[key].length <= MAX_UNBROKEN_ANSWER_LENGTH && 'unbroken'}">
        ${index === 0 && html`<h2>Reflection</h2>`}
        <h3>${index + 1} · ${question}</h3>
        ${answers[key] === '' ? html`<p class="secondary">Not answered.</p>` : renderUserText(answers[key])}
      </div>
    `,
  );
}

/** Returns a self-contained page: it loads no font, image or script, so it prints offline. */
export function renderSprintPdfHtml(content: SprintPdfContent): string {
  const { report, facts, dateRangeText, colours } = content;
  const { sprint } = report;
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>Moonlap sprint, ${dateRangeText}</title>
        ${renderStyles(colours)}
      </head>
      <body>
        ${renderHeader(content)} ${renderEnergy(content)}
        <p class="facts">${facts.map(({ text }) => html`<span>${text}</span>`)}</p>
        <h2>Habits</h2>
        ${renderHabits(content)} ${renderStake('🎁 Reward for finishing', sprint.reward)}
        ${sprint.status === 'quit' && renderStake('Price for quitting', sprint.penalty)}
        ${renderAnswers(content)}
      </body>
    </html>`.source;
}
