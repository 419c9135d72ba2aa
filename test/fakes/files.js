/** Records shared files in `sharedFiles`. The picker returns `pickedText`, or cancels when null. */
export function createFakeFiles() {
  const files = {
    sharedFiles: [],
    pickedText: null,
    async shareJson(fileName, text) {
      files.sharedFiles.push({ fileName, text });
      return { byteCount: Buffer.byteLength(text) };
    },
    async pickFile() {
      const text = files.pickedText;
      return text === null
        ? null
        : { byteCount: Buffer.byteLength(text), readText: async () => text };
    },
  };
  return files;
}
