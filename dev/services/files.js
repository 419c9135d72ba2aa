/** Sharing downloads the file, and picking opens the browser's file dialog. */
export function createBrowserFiles() {
  return {
    async shareJson(fileName, text) {
      const blob = new Blob([text], { type: 'application/json' });
      const link = document.createElement('a');
      link.href = URL.createObjectURL(blob);
      link.download = fileName;
      link.click();
      return { byteCount: blob.size };
    },

    pickFile() {
      const input = document.createElement('input');
      input.type = 'file';
      return new Promise((resolve) => {
        input.oncancel = () => resolve(null);
        input.onchange = () => {
          const [file] = input.files;
          resolve({ byteCount: file.size, readText: () => file.text() });
        };
        input.click();
      });
    },
  };
}
