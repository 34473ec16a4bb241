import { existsSync } from 'node:fs';
import path from 'node:path';

/** The path of a public test file or folder beside the project, or null where it is missing. */
export function sharedMedia(name: string): string | null {
  const place = path.resolve(__dirname, '../../../shared/media', name);
  return existsSync(place) ? place : null;
}
