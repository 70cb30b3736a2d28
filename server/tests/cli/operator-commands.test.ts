import { beforeEach, describe, expect, it } from 'vitest';
import { createApiClient, createChainFixture, useTestApp, type ChainFixture } from '../support';
import { runScript } from '../support/run-script';

const testApp = useTestApp();
let chain: ChainFixture;

beforeEach(async () => {
  chain = await createChainFixture(testApp);
});

function runOperatorCommand(name: string, ...commandArguments: string[]) {
  return runScript(testApp.database.url, `src/cli/${name}.ts`, ...commandArguments);
}

describe('set-plan', () => {
  it("sets the plan of the owner's chain", async () => {
    await runOperatorCommand('set-plan', chain.admin.user.email.toUpperCase(), 'paid');

    expect((await chain.worker.sync()).chain.plan).toBe('paid');
  });

  it('refuses an email that is not an admin', async () => {
    const { email } = chain.worker.user;

    expect(await runOperatorCommand('set-plan', email, 'paid')).toMatchObject({
      exitCode: 1,
      stderr: `${email} is a worker, not an admin\n`,
    });
  });

  it('prints its usage for an unknown plan', async () => {
    expect(await runOperatorCommand('set-plan', chain.admin.user.email, 'gold')).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('Usage'),
    });
  });
});

describe('reset-password', () => {
  it('prints a password that signs the user in', async () => {
    const { email } = chain.admin.user;

    const { stdout } = await runOperatorCommand('reset-password', email);

    const password = stdout.trim().split(' ').at(-1);
    expect(
      (await createApiClient(testApp.app).post('/auth/login', { email, password })).statusCode,
    ).toBe(200);
  });

  it('names an unknown email', async () => {
    expect(await runOperatorCommand('reset-password', 'nobody@example.com')).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('nobody@example.com was not found'),
    });
  });
});
