import { expect } from '@playwright/test';
import { DEMO_SSH_LOGIN } from '../../../dev/demo/ssh/demo-ssh-server';
import {
  generateShellKey,
  readShellSecret,
} from '../../../src/services/shell/shell-secret-service';
import { startScriptedSshServer } from '../../support/scripted-ssh-server';
import { test } from './support/fixtures';
import { captureFailure } from './support/shell-client';

const CODE = '492817';

/** Connects, answers every challenge with `CODE`, and returns the prompts that the user saw. */
async function connectWithCode(client, host) {
  const shownPrompts = [];
  await client.connect(host, {
    async answerChallenge(_host, { prompts }) {
      shownPrompts.push(...prompts);
      return [CODE];
    },
  });
  return shownPrompts;
}

/** Logs in to a server that sends `prompts` one at a time, and returns the answers that it got. */
async function collectAnswers(client, { prompts, isPasswordAccepted = false }) {
  const receivedAnswers = [];
  const server = await startScriptedSshServer(connection =>
    connection.on('authentication', async context => {
      if (context.method !== 'keyboard-interactive') {
        context.reject(
          ['keyboard-interactive'],
          isPasswordAccepted && context.method === 'password',
        );
        return;
      }
      for (const prompt of prompts) {
        receivedAnswers.push(
          ...(await new Promise(resolve =>
            context.prompt([{ prompt, echo: false }], resolve),
          )),
        );
      }
      context.accept();
    }),
  );
  await connectWithCode(
    client,
    await client.saveHost({
      port: server.port,
      username: 'admin',
      password: 'saved',
    }),
  );
  server.stop();
  return receivedAnswers;
}

test('asks for a code after the key is accepted, and does not store it', async ({
  client,
  servers,
}) => {
  const server = await servers.startDemo();
  const secret = { authType: 'key', key: generateShellKey(client.phone) };
  server.authorizeKey(secret.key.authorizedKeysLine);
  server.setOneTimeCode(CODE);
  const host = await client.saveHost(
    { ...server, ...DEMO_SSH_LOGIN },
    { secret },
  );

  expect(await connectWithCode(client, host)).toEqual([
    { text: 'Verification code: ', isSecret: true },
  ]);
  expect(await readShellSecret(client.phone, host.secretRef)).toEqual(secret);
});

for (const [answers, kind] of [
  [['000000'], 'authenticationFailed'],
  [null, 'cancelled'],
]) {
  test(`reports ${kind} for the answer ${answers}`, async ({
    client,
    servers,
  }) => {
    const server = await servers.startDemo();
    server.setOneTimeCode(CODE);
    const host = await client.saveHost({ ...server, ...DEMO_SSH_LOGIN });
    const attempt = client.connect(host, {
      answerChallenge: async () => answers,
    });
    expect(await captureFailure(attempt)).toMatchObject({ kind });
  });
}

test('answers a password prompt with the saved password, and a code prompt from the user', async ({
  client,
}) => {
  expect(
    await collectAnswers(client, {
      prompts: ['One-time password: ', 'Password: '],
    }),
  ).toEqual([CODE, 'saved']);
});

test('sends the saved password to at most one prompt', async ({ client }) => {
  expect(
    await collectAnswers(client, { prompts: ['Password: ', 'Password: '] }),
  ).toEqual(['saved', CODE]);
});

test('does not send an accepted password to a second factor named "Password"', async ({
  client,
}) => {
  expect(
    await collectAnswers(client, {
      prompts: ['Password: '],
      isPasswordAccepted: true,
    }),
  ).toEqual([CODE]);
});
