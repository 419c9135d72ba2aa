export default async function tearDownPreview() {
  await globalThis.staticPreview?.stop();
}
