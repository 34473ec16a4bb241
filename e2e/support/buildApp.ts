import { ensureWebExport } from '../../preview/webExport';

/** Builds once for all workers, which then serve the same export even if a source changes meanwhile. */
export default async function buildApp(): Promise<void> {
  process.env['GALLERY_WEB_ROOT'] = await ensureWebExport(console.log);
}
