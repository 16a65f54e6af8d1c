/** FlashList recycles rows out of document order, which would scramble the Tab key's path. */

export { FlatList as RowList } from "react-native";
