/** With a suffix, this many code points of 4 bytes stay within a file system's 255 bytes. */
const MAXIMUM_NAME_LENGTH = 56;

/** Reserved in paths or file URLs, control characters, and marks that reorder text. */
const UNSAFE_CHARACTERS = /[/\\:*?"<>|#%\u0000-\u001F\u007F-\u009F\u202A-\u202E\u2066-\u2069]/g;

/** Returns the name of a PDF file that is safe on every platform that it may be shared with. */
export function buildFileName(projectName, suffix = '') {
  const safeName = projectName
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  const shortName = Array.from(safeName)
    .slice(0, MAXIMUM_NAME_LENGTH)
    .join('')
    .replace(/[. ]+$/, '');
  return `${shortName || 'Project'}${suffix}.pdf`;
}
