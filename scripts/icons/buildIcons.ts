import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { format } from 'prettier';
import { buildIconFiles } from './buildIconFiles';
import { parseAppMark } from './parseAppMark';

async function buildIcons(): Promise<void> {
  const mark = parseAppMark(await readFile('assets/appMark.svg', 'utf8'));
  const files = await buildIconFiles(mark);
  files.set('assets/appMark.json', await format(JSON.stringify(mark), { parser: 'json' }));

  for (const [path, content] of files) {
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path, content);
  }
  console.log(`Wrote ${files.size} files from assets/appMark.svg.`);
}

void buildIcons();
