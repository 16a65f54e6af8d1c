/** A selection with one item put in, or taken out if it was there. */

export function toggled<Item>(selection: readonly Item[], item: Item): Item[] {
  return selection.includes(item)
    ? selection.filter((each) => each !== item)
    : [...selection, item];
}
