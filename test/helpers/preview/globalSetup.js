import { startStaticPreview } from './staticPreview';

/** Exports the preview once for all end-to-end test files. */
export default async function setUpPreview() {
  if (process.env.PREVIEW_URL) return;
  globalThis.staticPreview = await startStaticPreview();
  process.env.PREVIEW_URL = globalThis.staticPreview.url;
}
