import { buildIncident } from '../../desktop';
import { buildOperationsFleet } from '../../support/operations-fleet';
import { expect, expectAccessible, test } from '../support';
import { doubleTapIntoDialog } from '../support/double-tap';
import {
  getButton,
  getDialog,
  getDialogButton,
  openNode,
  openOperations,
} from './operations-steps';

const QUESTION = 'What is down?';
const ANSWER_ENDING = 'Wait for the next check to confirm that it is back.';

let app;

const getComposer = page => page.getByRole('textbox', { name: 'Question' });
const listQuestionRequests = () =>
  app.desktop.requests.filter(
    ({ method, path }) => method === 'POST' && path === '/ai',
  );

async function sendQuestion(page, question = QUESTION) {
  await getComposer(page).fill(question);
  await getButton(page, 'Send').click();
}

test.beforeEach(async ({ openApp }) => {
  const incidents = [buildIncident({ nodeId: 'xray', title: 'No answer' })];
  app = await openApp({
    paired: true,
    fleet: { ...buildOperationsFleet(), incidents },
  });
});

test.describe('before consent', () => {
  test.beforeEach(({ page }) => openOperations(page, 'AI Administrator'));

  test('Decline sends nothing and disables the chat', async ({ page }) => {
    await sendQuestion(page);
    await expect(getDialog(page)).toContainText('Share with Northlight AI?');

    await getButton(page, 'Decline').click();

    await expect(page.getByText('The chat is off')).toBeVisible();
    await expect(getComposer(page)).not.toBeEditable();
    await expect(getButton(page, 'Send')).toBeDisabled();
    expect(listQuestionRequests()).toEqual([]);
  });

  test('a declined question is sent once after Review and Allow', async ({
    page,
  }) => {
    await sendQuestion(page);
    await getButton(page, 'Decline').click();

    await getButton(page, 'Review').click();
    await getButton(page, 'Allow').dblclick();

    await expect(page.getByText(ANSWER_ENDING)).toBeVisible();
    await expect(getComposer(page)).toHaveValue('');
    expect(listQuestionRequests()).toHaveLength(1);
  });

  test('a double tap on Send gives no consent', async ({ page }) => {
    await getComposer(page).fill(QUESTION);

    await doubleTapIntoDialog(getButton(page, 'Send'), 'Allow');
    await getButton(page, 'Decline').click();

    expect(listQuestionRequests()).toEqual([]);
  });

  test('a suggested question asks for consent too', async ({ page }) => {
    await getButton(page, 'What is down right now?').click();

    await expect(getButton(page, 'Allow')).toBeVisible();
    expect(listQuestionRequests()).toEqual([]);
  });

  test('there is no consent sheet until the provider is known', async ({
    page,
  }) => {
    app.desktop.setAiProvider('');
    await expect(page.getByText('Northlight AI')).toBeHidden();

    await sendQuestion(page);

    await expect(page.getByRole('alert')).toContainText(
      'has not named an AI provider',
    );
    await expect(page.getByRole('dialog')).toBeHidden();
  });

  test('leaving with a typed question asks first', async ({ page }) => {
    await getComposer(page).fill(QUESTION);

    await getButton(page, 'Back').click();
    await getButton(page, 'Keep editing').click();

    await expect(getComposer(page)).toHaveValue(QUESTION);
  });

  test('there is no composer without the permission', async ({ page }) => {
    app.desktop.setPermissions([]);

    await expect(page.getByText('Not permitted on the desktop')).toBeVisible();
    await expect(getComposer(page)).toBeHidden();
  });
});

test.describe('after consent', () => {
  test.beforeEach(async ({ page }) => {
    await app.dispatch('aiConsentGranted', {
      hostId: app.desktop.host.id,
      provider: 'Northlight AI',
    });
    await openOperations(page, 'AI Administrator');
  });

  test('a risky step runs only after a confirmed approval', async ({
    page,
  }) => {
    await sendQuestion(page);
    await expect(getButton(page, 'Approve')).toBeVisible();
    await expectAccessible(page);
    await getButton(page, 'Approve').click();
    await expect(getDialog(page)).toContainText(
      'Power cycle xray at Harbour Dental.',
    );
    expect(app.desktop.powerEvents).toEqual([]);

    await getDialogButton(page, 'Approve').click();

    await expect(page.getByText('Approved', { exact: true })).toBeVisible();
    expect(app.desktop.powerEvents).toMatchObject([{ targetId: 'xray' }]);
  });

  test('a rejected step does not run', async ({ page }) => {
    await sendQuestion(page);

    await getButton(page, 'Reject').click();
    await getDialogButton(page, 'Reject').click();

    await expect(page.getByText('Rejected', { exact: true })).toBeVisible();
    expect(app.desktop.powerEvents).toEqual([]);
  });

  test('without a socket, the answer and its step arrive by polling', async ({
    page,
  }) => {
    app.server.setFaults({ noSocket: true });
    await sendQuestion(page);

    await expect(page.getByText(ANSWER_ENDING)).toBeVisible();
    await expect(getButton(page, 'Approve')).toBeVisible();
    // A refresh reads `/fleet` first, so consecutive reads of `/ai` come only from the chat.
    await expect
      .poll(() =>
        app.desktop.requests
          .map(({ method, path }) => `${method} ${path}`)
          .join(),
      )
      .toContain('GET /ai,GET /ai');
  });

  test('a 409 after a change of provider asks again and keeps the question', async ({
    page,
  }) => {
    app.server.setFaults({ silentSocket: true });
    app.desktop.setAiProvider('Southwind AI');

    await sendQuestion(page);
    await expect(getDialog(page)).toContainText('Share with Southwind AI?');
    expect(listQuestionRequests()).toMatchObject([{ status: 409 }]);
    await getButton(page, 'Allow').click();

    await expect
      .poll(() => app.desktop.executedCommands)
      .toMatchObject([
        { body: { question: QUESTION, provider: 'Southwind AI' } },
      ]);
  });

  test('a failed question keeps its text', async ({ page }) => {
    app.server.setFaults({ offline: true });

    await sendQuestion(page);

    await expect(page.getByRole('alert')).toContainText(
      'Not sent. The desktop is not answering.',
    );
    await expect(getComposer(page)).toHaveValue(QUESTION);
  });

  test('a question past the limit is refused whole', async ({ page }) => {
    const question = 'a'.repeat(4001);

    await sendQuestion(page, question);

    await expect(page.getByRole('alert')).toContainText(
      'up to 4,000 characters',
    );
    await expect(getComposer(page)).toHaveValue(question);
    expect(listQuestionRequests()).toEqual([]);
  });

  test('the history is shown offline after a restart', async ({ page }) => {
    await sendQuestion(page);
    await expect(page.getByText(ANSWER_ENDING)).toBeVisible();
    app.server.setFaults({ offline: true });

    await app.restartApp();
    await openOperations(page, 'AI Administrator');

    await expect(page.getByText(ANSWER_ENDING)).toBeVisible();
  });
});

test('"Ask about this" on a node fills the composer and sends nothing', async ({
  page,
}) => {
  await openNode(page, 'xray');

  await getButton(page, 'Ask about this').click();

  await expect(getComposer(page)).toHaveValue(/state of xray/);
  expect(listQuestionRequests()).toEqual([]);
});

test('"Ask about this" on an incident names it and its node', async ({
  page,
}) => {
  await page.getByRole('tab', { name: 'Incidents' }).click();
  await page.getByRole('button', { name: /^No answer/ }).click();

  await getButton(page, 'Ask about this').click();

  await expect(getComposer(page)).toHaveValue(/“No answer” on xray/);
});
