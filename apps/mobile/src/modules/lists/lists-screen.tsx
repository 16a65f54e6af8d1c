/** The Lists tab. At a desk, whatever it opens sits beside it. */

import { CommonActions, useNavigation } from "@react-navigation/native";
import { EmptyState, useColors, useIsWide } from "@wardwave/ui";
import { type ReactNode, useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { TabProps } from "../../navigation/routes";
import { ListDetail } from "../list-detail/list-detail";
import { Queue } from "../queue/queue";
import { BoardShifts } from "./board-shifts";
import { type Opening, openingKey, openingOf } from "./opening";
import { Overview } from "./overview";
import { usePostings } from "./use-postings";

export function ListsScreen({ route, navigation: tab }: TabProps<"Lists">): ReactNode {
  const { hospital, selected } = route.params ?? {};
  const navigation = useNavigation();
  const wide = useIsWide();
  const { background, hairline } = useColors();

  // The pane starts on the neediest list, and stays there when the order changes.
  const neediest = usePostings({ hospital }).items.find(({ status }) => status !== "draft")?.id;
  const [first, setFirst] = useState(neediest);
  if (!first && neediest) setFirst(neediest);
  const shown = wide ? (selected ?? first) : undefined;

  const open = useCallback(
    (opening: Opening) =>
      wide
        ? tab.setParams({ selected: openingKey(opening) })
        : navigation.dispatch(CommonActions.navigate(opening.screen, opening.params)),
    [wide, tab, navigation],
  );

  return (
    <View style={styles.panes}>
      <View style={styles.pane}>
        <Overview
          hospitalId={hospital}
          onHospitalChange={(id) => tab.setParams({ hospital: id })}
          shownKey={shown}
          onOpen={open}
        />
      </View>
      {wide && (
        <View
          style={[
            styles.pane,
            styles.second,
            { backgroundColor: background, borderColor: hairline },
          ]}
        >
          {shown ? (
            <Pane key={`${shown} ${hospital}`} {...openingOf(shown, hospital)} />
          ) : (
            <EmptyState
              icon="waves"
              title="Nothing is published yet"
              message="A list's shifts and requests appear here."
            />
          )}
        </View>
      )}
    </View>
  );
}

function Pane({ screen, params }: Opening): ReactNode {
  const [hospital, setHospital] = useState(params.hospital);
  if (screen === "Queue") return <Queue pane {...params} />;
  if (screen === "BoardCell") return <BoardShifts pane slice={params} />;
  return (
    <ListDetail
      pane
      postingId={params.postingId}
      hospital={hospital}
      onHospitalChange={setHospital}
    />
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row" },
  pane: { flex: 1 },
  second: { borderLeftWidth: 1, justifyContent: "center" },
});
