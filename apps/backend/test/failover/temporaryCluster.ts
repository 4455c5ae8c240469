import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

function readOutput(command, ...parameters) {
  return execFileSync(command, parameters, { encoding: 'utf8' }).trim();
}

/** PostgreSQL refuses to run as root. */
function getClusterOwner() {
  if (process.getuid() !== 0) {
    return { uid: process.getuid(), gid: process.getgid() };
  }
  const readId = (flag) => Number(readOutput('id', flag, 'postgres'));
  return { uid: readId('-u'), gid: readId('-g') };
}

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Starts a PostgreSQL cluster of its own on loopback, with the programs that `pg_config` names. */
export async function startTemporaryCluster() {
  const programDirectory = readOutput('pg_config', '--bindir');
  const owner = getClusterOwner();
  const port = await findFreePort();
  const directory = await mkdtemp(join(tmpdir(), 'moonlap-cluster-'));
  await chown(directory, owner.uid, owner.gid);

  const runProgram = (name, ...parameters) =>
    promisify(execFile)(join(programDirectory, name), ['--pgdata=data', ...parameters], {
      ...owner,
      cwd: directory,
    });
  const settings = `-p ${port} -h 127.0.0.1 -k ${directory}`;
  const startCluster = () =>
    runProgram('pg_ctl', 'start', '--log=server.log', `--options=${settings}`);
  // An immediate stop writes no checkpoint, so the next start recovers as after a crash.
  const crashCluster = () => runProgram('pg_ctl', 'stop', '--mode=immediate');

  await runProgram('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-sync');
  await startCluster();

  return {
    url: `postgresql://postgres@127.0.0.1:${port}/postgres`,
    startCluster,
    crashCluster,
    async removeCluster() {
      await crashCluster().finally(() => rm(directory, { recursive: true }));
    },
  };
}
