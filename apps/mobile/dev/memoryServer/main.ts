import type { AddressInfo } from 'node:net';
import { deviceClock } from '../../src/services/clock/clock';
import { createHttpServer } from './createHttpServer';
import { createMemoryServer } from './createMemoryServer';

const host = process.env.HOST || '127.0.0.1';
const port = Number(process.env.PORT || 4000);

const server = createMemoryServer({
  clock: deviceClock,
  onMail: ({ to, subject }) => console.log(`Mail to ${to}: ${subject}`),
});
const testLogins = [server.createUser({ plan: 'free' }), server.createUser({ plan: 'premium' })];
server.seedChallenges([
  { title: 'Walk every day', icon: '🚶', days: 30, participants: 214 },
  { title: 'No added sugar', icon: '🍬', days: 21, participants: 167 },
  { title: 'Phone-free mornings', icon: '📵', days: 14, participants: 98 },
  { title: 'Cold showers', icon: '🧊', days: 7, participants: 54 },
  { title: 'One page a day', icon: '✍️', days: 100, participants: 31 },
]);

const httpServer = createHttpServer(server);
httpServer.on('error', (error) => {
  console.error(`Cannot listen on ${host}:${port}: ${error.message}. Set PORT to a free port.`);
  process.exitCode = 1;
});
httpServer.listen(port, host, () => {
  const address = httpServer.address() as AddressInfo;
  console.log(`Moonlap API listening on http://${host}:${address.port} (in memory)`);
  console.log(`Test logins: ${testLogins.map(({ user }) => user.email).join(', ')}`);
});
