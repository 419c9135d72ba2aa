/** The colours that a project, task or tag can have. `name` is read by screen readers. */
export const PALETTE = [
  { name: 'Teal', value: '#6FD0D1' },
  { name: 'Blue', value: '#8DB4FF' },
  { name: 'Violet', value: '#BBA6FA' },
  { name: 'Pink', value: '#F7A3C8' },
  { name: 'Coral', value: '#FF9E8F' },
  { name: 'Amber', value: '#FFC46B' },
  { name: 'Green', value: '#8FDBA8' },
  { name: 'Grey', value: '#B9C2D0' },
];

/** Returns the first palette colour among those that `records` use least. */
export function suggestColor(records) {
  const useCounts = PALETTE.map(
    ({ value }) => records.filter((record) => record.color === value).length,
  );
  return PALETTE[useCounts.indexOf(Math.min(...useCounts))].value;
}
