import { z } from 'zod';
import { connectDatabase } from '../config/dataSource.js';
import { databaseEnvironmentSchema, loadEnvironment } from '../config/environment.js';
import { UserEntity } from '../entities/user.entity.js';
import { runEntryPoint, StartupError } from '../errors/startupError.js';
import { setSubscription } from '../services/premium.service.js';
import { emailSchema } from '../validators/auth.validator.js';
import { localDateSchema } from '../validators/common.validator.js';

const USAGE = 'Usage: npm run grant-premium -- <email> <last day as YYYY-MM-DD | none>';

const argumentsSchema = z.tuple([
  emailSchema,
  z.union([
    z.literal('none').transform(() => null),
    localDateSchema.transform((lastDay) => new Date(`${lastDay}T23:59:59.999Z`)),
  ]),
]);

async function main(): Promise<void> {
  const parsedArguments = argumentsSchema.safeParse(process.argv.slice(2));
  if (!parsedArguments.success) {
    throw new StartupError(USAGE);
  }
  const [email, premiumUntil] = parsedArguments.data;
  const now = new Date();
  if (premiumUntil && premiumUntil <= now) {
    throw new StartupError('The last day is in the past. To end premium, pass "none".');
  }

  const dataSource = await connectDatabase(loadEnvironment(databaseEnvironmentSchema).DATABASE_URL);
  const user = await dataSource.manager.findOneBy(UserEntity, { email });
  if (!user) {
    throw new StartupError(
      `No account has the address ${email}. The user must sign in once first.`,
    );
  }
  await setSubscription(dataSource, user.id, { premiumUntil, planId: null }, now);
  await dataSource.destroy();
  console.log(
    premiumUntil
      ? `${email} is premium until ${premiumUntil.toISOString()}.`
      : `${email} is on the free plan.`,
  );
}

await runEntryPoint(main);
