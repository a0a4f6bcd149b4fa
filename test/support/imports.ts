import { readFileSync } from 'node:fs';
import { runImport } from '@/services/imports/import.service';
import { planImport } from '@/services/imports/importPlan.service';

export const importFixture = (name) =>
  new Uint8Array(readFileSync(`test/fixtures/imports/${name}`));

/** Takes a file's bytes or its text. Gives the plan with the result, or else the question. */
export async function importAll(app, file, answers = {}) {
  const { plan, question } = await planImport(
    app,
    typeof file === 'string' ? Buffer.from(file) : file,
    answers,
  );
  return question ?? { ...plan, ...(await runImport(app, plan.items)) };
}
