import { REFLECTION_QUESTIONS, type ReflectionAnswers } from '@moonlap/domain';
import { fillField, pressButton, type User } from './actions';

export async function fillStakes(user: User) {
  await fillField(user, 'Reward for finishing', 'New shoes');
  await fillField(user, 'Price for quitting', 'A cold shower');
}

/** Fills in the open setup form and starts the sprint. */
export async function submitSetup(user: User) {
  await fillStakes(user);
  await pressButton(user, 'Start sprint');
}

export async function fillAnswers(user: User, answers: ReflectionAnswers) {
  for (const { key, question } of REFLECTION_QUESTIONS) {
    await fillField(user, question, answers[key]);
  }
}
