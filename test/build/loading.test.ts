import { existsSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { preProcessFile, transpile } from 'typescript';

/** The files and libraries that are loaded with these files, before anything asks for more. */
function loadedWith(...entries) {
  const loaded = new Set(entries);
  for (const file of loaded) {
    if (!/\.tsx?$/.test(file)) continue;
    const code = transpile(readFileSync(file, 'utf8'), { module: 'esnext', jsx: 'preserve' }, file);
    for (const { fileName } of preProcessFile(code).importedFiles) {
      const path = fileName.startsWith('.')
        ? join(dirname(file), fileName)
        : fileName.replace(/^@\//, 'src/');
      const files = ['.ts', '.tsx', '.android.ts', '.android.tsx'].map((ending) => path + ending);
      loaded.add(files.find((candidate) => existsSync(candidate)) ?? path);
    }
  }
  return [...loaded];
}

test('a press with the app shut loads no screen, chart, sheet or map', () => {
  const loaded = loadedWith('index.ts');

  expect(loaded).toContain('src/headless/widgetTaps.ts');
  expect(
    loaded.filter((name) =>
      /src\/(screens|components)|navigation|heroui|charts|bottom-sheet|leaflet/.test(name),
    ),
  ).toEqual([]);
});

test('start-up loads only Today, and no chart or map', () => {
  const loaded = loadedWith('index.ts', 'src/App.tsx');

  expect(loaded.filter((name) => /app\/.+\.screen|charts|leaflet/.test(name))).toEqual([
    'src/screens/app/today/Today.screen.tsx',
  ]);
});
