/** A covered native screen keeps its layout, so its list needs no special handling. */

export { Fragment as ListActivity } from "react";
