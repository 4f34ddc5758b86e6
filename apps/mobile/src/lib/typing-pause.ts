const TYPING_PAUSE_MS = 200;

// One timer is enough, since only one field has the keyboard.
let pause: ReturnType<typeof setTimeout> | undefined;

/** Call it on every keystroke. Only the last call before a pause runs. */
export function atTypingPause(run: () => void): void {
  clearTimeout(pause);
  pause = setTimeout(run, TYPING_PAUSE_MS);
}
