import { isPasswordChallenge } from '../../../src/services/shell/password-challenge';

function createChallenge(texts, { isSecret = true, instruction = '' } = {}) {
  return {
    name: '',
    instruction,
    prompts: texts.map(text => ({ text, isSecret })),
  };
}

test.each([
  ['Password: ', true],
  ['Password for admin@nas.local:', true],
  ["admin@nas's password: ", true],
  ['Verification code: ', false],
  ['One-time password: ', false],
  ["One-time password (OATH) for `admin': ", false],
  ['Password & verification code: ', false],
  ['Password for token:', false],
  ['New password: ', false],
])('%j asks for the account password: %s', (text, expected) => {
  expect(isPasswordChallenge(createChallenge([text]))).toBe(expected);
});

test.each([
  ['no prompt', createChallenge([])],
  ['a second prompt', createChallenge(['Password:', 'Code:'])],
  ['a visible answer', createChallenge(['Password:'], { isSecret: false })],
  [
    'an instruction',
    createChallenge(['Password:'], { instruction: 'Enter your token code.' }),
  ],
])('a challenge with %s is not a password challenge', (_name, challenge) => {
  expect(isPasswordChallenge(challenge)).toBe(false);
});
