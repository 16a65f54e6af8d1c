/** Reading shifts from a spreadsheet's cells, and writing them back. */

export * from "./columns";
export * from "./export-rows";
export * from "./formula-guard";
export * from "./read-row";
export * from "./read-worksheet";
export * from "./review";
