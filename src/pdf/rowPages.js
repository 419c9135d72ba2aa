import { renderElement } from './svg';

/**
 * A block that is never split between pages. Its markup has its origin at its top left.
 * @typedef {{ height: number, markup: string }} Row
 */

/** Returns the markup of `rows`, one below the other, from the point `x`, `y`. */
export function stackRows(rows, { x, y }) {
  let top = y;
  return rows
    .map(({ height, markup }) => {
      const transform = `translate(${x} ${top})`;
      top += height;
      return renderElement('g', { transform }, [markup]);
    })
    .join('');
}

/** Returns the markup of as many pages as `rows` need to fit `area`. */
export function paginateRows(rows, area) {
  const pages = [];
  let usedHeight = Infinity;
  for (const row of rows) {
    if (usedHeight + row.height > area.height) {
      pages.push([]);
      usedHeight = 0;
    }
    pages[pages.length - 1].push(row);
    usedHeight += row.height;
  }
  return pages.map((pageRows) => stackRows(pageRows, area));
}
