import { selectTimesAndAmounts } from '@/db/amount.queries';
import { selectItems } from '@/db/item.queries';
import { groupBy } from '@/lib/collections';
import { causeOfRefusal, Refusal } from '@/lib/errors/refusal';
import { checkImportSize, readImportFile } from '@/lib/imports/readFile';
import { NeedsAnswer } from '@/lib/imports/table';
import { MAX_AMOUNT, MAX_UNIT_LENGTH } from '@/lib/limits';
import { checkEndsAfterStart } from '@/lib/logs/logTimes';
import { usesSlot } from '@/lib/pro/slots';
import { nameKey, parseName, parseNote, parseOptionalText, tidy } from '@/lib/text/text';
import { runTransfer } from '@/services/backups/transfer.service';
import { findReading } from '@/services/books/reading.service';
import type { AppRuntime } from '@/types/app.types';
import type {
  FileContents,
  ImportAnswers,
  ImportedLog,
  ImportProblem,
  ImportQuestion,
} from '@/types/import.types';
import type { Item, ItemKind } from '@/types/item.types';

const INCOMING = 'scratch/import';

/** The logs of one name that are not in Awhile yet. */
export interface PlannedItem {
  key: string;
  name: string;
  kind: ItemKind;
  /** Null when the item has to be made. */
  existing: Item | null;
  logs: FileContents['logs'];
}

export interface ImportPlan {
  items: PlannedItem[];
  alreadyHere: number;
  problems: ImportProblem[];
}

export const takesSlot = ({ existing, kind }: PlannedItem) => !existing && usesSlot(kind);

/** Null when the user chose none. */
export function pickImportFile(app: AppRuntime): Promise<Uint8Array | null> {
  return runTransfer(app, 'import', async () => {
    const picked = await app.device.files.pick();
    if (!picked) return null;
    checkImportSize(picked.size);
    await picked.copyTo(INCOMING);
    return app.device.files.read(INCOMING);
  });
}

/** What importing the file would add, or what has to be asked first. It changes nothing. */
export function planImport(
  app: AppRuntime,
  bytes: Uint8Array,
  answers: ImportAnswers = {},
): Promise<{ name: 'preview'; plan: ImportPlan } | { name: 'ask'; question: ImportQuestion }> {
  return runTransfer(app, 'import', async (stage) => {
    await stage('Reading the file')(0);
    try {
      return { name: 'preview', plan: planOf(app, readImportFile(bytes, answers)) };
    } catch (error) {
      if (error instanceof NeedsAnswer) return { name: 'ask', question: error.question };
      throw error;
    }
  });
}

/** A book joins only a book, and an audiobook only an audiobook. */
const keyOf = (name: string, kind: ItemKind, hasPages: boolean) =>
  (kind === 'book' ? `${hasPages ? 'book' : 'audio'}/` : '/') + nameKey(name);

function planOf(app: AppRuntime, { logs, problems }: FileContents): ImportPlan {
  const own = selectItems(app.db).filter(({ kind }) => kind !== 'routine');
  const ownByKey = new Map(
    own.map((item) => [keyOf(item.name, item.kind, findReading(app, item.id) !== null), item]),
  );
  const plan: ImportPlan = { items: [], alreadyHere: 0, problems };

  for (const [key, ofItem] of groupBy(logs, ({ name, kind = 'item', page }) =>
    keyOf(name, kind, Boolean(page)),
  )) {
    const existing = ownByKey.get(key) ?? null;
    const kind = existing?.kind ?? ofItem.find((log) => log.kind)?.kind ?? 'item';
    const item: PlannedItem = { key, name: tidy(ofItem[0]?.name ?? ''), kind, existing, logs: [] };
    const isHere = duplicateFinder(app, existing);

    for (const log of ofItem) {
      const cause = causeOfRefusal(() => checkLog(app, item, log));
      if (cause !== null) problems.push({ row: log.row, file: log.file, cause });
      else if (isHere(log)) plan.alreadyHere++;
      else item.logs.push(log);
    }
    if (item.logs.length > 0) plan.items.push(item);
  }
  problems.sort((a, b) => a.row - b.row);
  return plan;
}

/** Each saved log answers for one row of its second and amount, since equal rows are separate logs. */
function duplicateFinder(app: AppRuntime, item: Item | null) {
  const signOf = ({ at, amount }: Pick<ImportedLog, 'at' | 'amount'>) =>
    `${Math.floor(at / 1000)}/${amount ?? ''}`;
  const saved = groupBy(item ? selectTimesAndAmounts(app.db, item.id) : [], signOf);
  return (log: ImportedLog) => saved.get(signOf(log))?.pop() !== undefined;
}

function checkLog(app: AppRuntime, { name, kind, existing }: PlannedItem, log: ImportedLog): void {
  const { at, endAt = null } = log;
  if (name === '') throw new Refusal('It has no name.');
  parseName(name);
  parseNote(log.note ?? '');
  parseOptionalText(log.unit ?? '', MAX_UNIT_LENGTH, 'unit');
  if (Math.max(at, endAt ?? at) > app.now()) throw new Refusal('It is in the future.');
  checkEndsAfterStart({ at, endAt });
  if ((log.amount ?? 0) > MAX_AMOUNT) throw new Refusal('Its amount is over one billion.');
  if (log.kind && log.kind !== 'item' && log.kind !== kind) {
    throw new Refusal(`Your “${name}” is no ${log.kind}. Rename it, and import again.`);
  }
  if (log.page && log.unit !== '%' && !existing) {
    throw new Refusal(
      `The file doesn’t say how long “${name}” is. Add the book, and import again.`,
    );
  }
}
