import { execFile } from 'node:child_process';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

const PROGRAM_PATH = path.join(import.meta.dirname, 'printFiles.js');
// The name of the printer "Print to File" depends on the language.
const ENVIRONMENT = { GTK_PRINT_BACKENDS: 'file', WEBKIT_DISABLE_COMPOSITING_MODE: '1', LC_ALL: 'C.UTF-8' };
// The app's pdf service adds this on iOS.
const IOS_PAGE_STYLE = '<style>@page { margin: auto; }</style>';

/** Prints `documents`, which have one page size, in `outputDirectory`. Resolves to the bytes of each PDF. */
export async function printWithWebkit(documents, outputDirectory) {
  const listFilePaths = (extension) => documents.map((_, index) => path.join(outputDirectory, `${index}.${extension}`));
  const htmlPaths = listFilePaths('html');
  await mkdir(outputDirectory, { recursive: true });
  await Promise.all(documents.map(({ html }, index) => writeFile(htmlPaths[index], html + IOS_PAGE_STYLE)));

  const { width, height, margin } = documents[0].page;
  const command = ['gjs', '--module', PROGRAM_PATH, width, height, margin, ...htmlPaths];
  await promisify(execFile)('xvfb-run', ['--auto-servernum', ...command], { env: { ...process.env, ...ENVIRONMENT } });
  return Promise.all(listFilePaths('pdf').map((filePath) => readFile(filePath)));
}
