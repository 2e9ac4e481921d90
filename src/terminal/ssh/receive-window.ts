/** All the output in flight is drawn before Ctrl-C takes effect, so the window is small. */
export const SHELL_RECEIVE_WINDOW_BYTES = 64 * 1024;
