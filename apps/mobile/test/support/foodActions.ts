import { fillField, pressButton, type User } from './actions';
import { renderApp, type RenderAppOptions } from './renderApp';

/** Renders the app on the food screen, for a premium account unless `options` say otherwise. */
export async function renderFoodScreen(options: RenderAppOptions = {}) {
  const app = await renderApp({ plan: 'premium', ...options });
  await pressButton(app.user, /^Food, /);
  return app;
}

export async function describeMeal(user: User, text = '2 eggs and a slice of toast') {
  await pressButton(user, 'Describe');
  await fillField(user, 'What did you have?', text);
  await pressButton(user, 'Estimate');
}
