/** The list that draws the editor's rows on a phone. */

export { FlashList as RowList } from "@shopify/flash-list";
