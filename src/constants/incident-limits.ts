// Room for a hand-over with a pasted log excerpt.
export const MAX_NOTE_LENGTH = 2000;

// About ten screens of the Message Log. Scrolling to the end adds as many again.
export const MESSAGE_BATCH_SIZE = 50;
