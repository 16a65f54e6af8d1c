/** An export puts an apostrophe before text that looks like a formula. An import takes it off. */

/** Apostrophes count too, so that text which already has one comes back as it was. */
export const LOOKS_LIKE_FORMULA = /^'*[=+\-@\t\r＝＋－＠]/;

export function withoutFormulaGuard(cell: string): string {
  return cell.startsWith("'") && LOOKS_LIKE_FORMULA.test(cell) ? cell.slice(1) : cell;
}
