import { messageOf } from './failure';

const MAX_MESSAGE_LENGTH = 300;
const MAX_FRAMES = 5;

/** From the first quotation mark to the last, since a quoted text can hold some of its own. */
const QUOTED = /(["“‘`]|\B')[^]*["”’`']/;
const PATH = /\S*\/.*/g;
const FRAME = /^ +at (\S+) \(.*?(\d+:\d+)\)$/gm;

/** An error for the error log. What it quotes, its paths and the user's names are left out. */
export function describeCause(error: unknown, ownNames: string[]): string {
  let message = messageOf(error).replace(QUOTED, '…').replace(PATH, '…');
  for (const name of [...ownNames].sort((a, b) => b.length - a.length)) {
    message = message.replaceAll(name, '…');
  }

  const { name = 'Error', stack = '' } = error instanceof Error ? error : {};
  const frames = [...stack.matchAll(FRAME)].map(([, caller, place]) => `  at ${caller} ${place}`);
  return [`${name}: ${message.slice(0, MAX_MESSAGE_LENGTH)}`, ...frames.slice(0, MAX_FRAMES)].join(
    '\n',
  );
}
