import * as v from 'valibot';
import { Refusal } from '@/lib/errors/refusal';
import { preferencesSchema } from '@/lib/settings/preferences';
import { ALL_TIME } from '@/lib/time/day';
import { NOT_OURS, UnreadableBackup } from './backupFormat';

const count = v.pipe(v.number(), v.integer(), v.minValue(0));

const header = { app: v.literal('awhile'), version: count };
const shared = {
  ...header,
  createdAt: v.pipe(count, v.maxValue(ALL_TIME.to)),
  settings: preferencesSchema,
};

/** Version 1 has its rows in the manifest. They are checked by loading them into a database. */
const inlineSchema = v.object({
  ...shared,
  version: v.literal(1),
  layout: v.optional(v.literal('inline'), 'inline'),
  tables: v.record(v.string(), v.custom<Record<string, unknown>[]>(Array.isArray)),
});

const pagedSchema = v.object({
  ...shared,
  version: v.pipe(count, v.minValue(2)),
  layout: v.literal('paged'),
  tables: v.record(
    v.string(),
    v.object({ columns: v.array(v.string()), rows: count, pages: count }),
  ),
});

export type PagedManifest = v.InferOutput<typeof pagedSchema>;
export type Manifest = PagedManifest | v.InferOutput<typeof inlineSchema>;

export function parseManifest(text: string, newestVersion: number): Manifest {
  const json: unknown = JSON.parse(text);
  if (!v.is(v.object({ app: header.app }), json)) throw new UnreadableBackup(NOT_OURS);
  if (v.parse(v.object(header), json).version > newestVersion) {
    throw new Refusal('This backup is from a newer Awhile. Update the app to restore it.');
  }
  return v.parse(v.union([pagedSchema, inlineSchema]), json);
}
