import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export function createFiles() {
  return {
    /** Opens the share sheet. Its cancellation is not reported. */
    async shareJson(fileName, text) {
      const file = new File(Paths.cache, fileName);
      file.create({ overwrite: true });
      file.write(text);
      await shareAsync(file.uri, {
        mimeType: 'application/json',
        UTI: 'public.json',
        dialogTitle: fileName,
      });
      return { byteCount: file.size };
    },

    /** Resolves to null when cancelled. Any type is offered: providers label JSON inconsistently. */
    async pickFile() {
      const { canceled, result: file } = await File.pickFileAsync();
      return canceled ? null : { byteCount: file.size, readText: () => file.text() };
    },
  };
}
