import type { ShellChallenge } from '../../types';

/** The whole prompts of Linux, macOS and FreeBSD. "One-time password:" must not match. */
const ACCOUNT_PASSWORD_PATTERN =
  /^(?:password(?: for \S+@\S+)?|\S+'s password):$/i;

/** Whether `challenge` asks for the account's password and for nothing else. */
export function isPasswordChallenge(challenge: ShellChallenge): boolean {
  const [prompt, secondPrompt] = challenge.prompts;
  return (
    prompt !== undefined &&
    secondPrompt === undefined &&
    prompt.isSecret &&
    // An instruction can change what the prompt means, so the user has to read it.
    challenge.instruction.trim() === '' &&
    ACCOUNT_PASSWORD_PATTERN.test(prompt.text.trim())
  );
}
