// Installs the command line outside the checkout, from a tarball and from a git URL, and runs it.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';

const SAMPLE = resolve('test/samples/v1-configuration.json');
const scratch = mkdtempSync(join(tmpdir(), 'sight-marks-'));
process.on('exit', () => rmSync(scratch, { recursive: true }));
const say = (command, words, cwd = scratch) =>
  execFileSync(command, words, { cwd, encoding: 'utf8' });

const [{ filename }] = JSON.parse(say('npm', ['pack', '--json', resolve('.')]));
const SOURCES = {
  tarball: join(scratch, filename),
  git: `git+${pathToFileURL('.').href.replace(/\/$/, '')}`,
};
const { anchorDistance, anchorValue } = JSON.parse(readFileSync(SAMPLE, 'utf8'));

for (const [name, source] of Object.entries(SOURCES)) {
  const prefix = join(scratch, name);
  say('npm', ['install', '--global', '--prefix', prefix, source]);
  const command = join(prefix, 'bin', 'sight-marks');

  const { rows } = JSON.parse(say(command, ['marks', '--json', SAMPLE]));
  const anchorRow = rows.find(({ distance }) => distance === anchorDistance);
  assert(Math.abs(anchorRow.scaleValue - anchorValue) < 1e-9);
  say(command, ['tape', SAMPLE, '--out', `${name}.pdf`]);
  assert(readFileSync(join(scratch, `${name}.pdf`)).includes('%PDF-'));
  console.log(`${name}: installs and runs.`);
}
