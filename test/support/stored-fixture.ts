import { readdirSync, readFileSync } from 'node:fs';
import { File, Paths } from '../fakes/file-system';

/** Puts what an earlier release stored on the fake phone's disk. */
export function restoreFixture(name: string): void {
  const root = `${__dirname}/../fixtures/${name}`;
  for (const folder of readdirSync(root)) {
    for (const entry of readdirSync(`${root}/${folder}`)) {
      const file = new File(Paths.document, folder, entry);
      file.parentDirectory.create({ idempotent: true });
      file.write(readFileSync(`${root}/${folder}/${entry}`));
    }
  }
}
