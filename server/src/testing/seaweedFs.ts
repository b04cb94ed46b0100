import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {findFreePorts} from './findFreePorts';

const CREDENTIALS = {
  accessKeyId: 'inkleaf-test',
  secretAccessKey: 'inkleaf-test-secret',
};
const PORT_FLAGS = ['s3', 'master', 'volume', 'filer'].flatMap(service => [
  `-${service}.port`,
  `-${service}.port.grpc`,
]);

/** Starts `weed` from PATH on loopback, without telemetry. It accepts requests some seconds later. */
export async function startSeaweedFs() {
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'inkleaf-s3-'));
  const ports = await findFreePorts(PORT_FLAGS.length);
  const serverProcess = spawn(
    'weed',
    [
      'server',
      '-s3',
      '-ip=127.0.0.1',
      '-ip.bind=127.0.0.1',
      '-master.telemetry=false',
      '-master.volumeSizeLimitMB=64',
      '-volume.max=32',
      '-volume.minFreeSpace=0',
      '-s3.port.iceberg=0',
      `-dir=${dataDirectory}`,
      `-filer.localSocket=${dataDirectory}/filer.sock`,
      `-s3.localSocket=${dataDirectory}/s3.sock`,
      ...PORT_FLAGS.map((flag, index) => `${flag}=${ports[index]}`),
    ],
    {
      cwd: dataDirectory,
      stdio: 'ignore',
      env: {
        PATH: process.env.PATH,
        AWS_ACCESS_KEY_ID: CREDENTIALS.accessKeyId,
        AWS_SECRET_ACCESS_KEY: CREDENTIALS.secretAccessKey,
      },
    },
  );
  await once(serverProcess, 'spawn').catch(cause => {
    throw new Error(
      "SeaweedFS's `weed` must be on PATH; see docs/operations.md",
      {cause},
    );
  });
  const exited = once(serverProcess, 'exit');
  return {
    clientConfig: {
      endpoint: `http://127.0.0.1:${ports[0]}`,
      region: 'us-east-1',
      credentials: CREDENTIALS,
    },
    async stop() {
      serverProcess.kill('SIGKILL');
      await exited;
      await rm(dataDirectory, {recursive: true});
    },
  };
}
