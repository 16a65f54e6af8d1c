import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { aListSummary, aManagedShift, aRequester } from "../../../packages/core/test/admin-records";
import { NOW } from "../../../packages/core/test/records";
import { control, press, type } from "./gestures";
import { ADMIN, HOSPITAL, renderApp, SKILL, server } from "./render-app";

const mockFiles = new Map([["picked/july.csv", "the bytes of july.csv"]]);

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-document-picker", () => ({
  getDocumentAsync: async () => ({ assets: [{ name: "july.csv", uri: "picked/july.csv" }] }),
}));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "cache" },
  File: class {
    constructor(...parts) {
      this.uri = parts.join("/");
    }
    create() {}
    write = (text) => mockFiles.set(this.uri, text);
    arrayBuffer = async () => mockFiles.get(this.uri);
  },
}));

const postingId = "00000000-0000-4000-8000-000000000020";
const summary = aListSummary({
  posting_id: postingId,
  hospital_id: HOSPITAL.id,
  hospital: HOSPITAL,
  pending: 1,
});
const amara = aRequester("Amara Okafor");
const shift = aManagedShift({ skill: SKILL, skill_id: SKILL.id, requests: [amara] });
const list = { ...summary, invited: { preferred: 0, wider: 7 }, plan: null, shifts: [shift] };
const posting = { id: postingId, lists: [list] };
const counts = { reach: 0, invited: 7, seen: 3, requested: 1, passed: 0 };

const REPLIES = {
  listSkills: { items: [SKILL], next: null },
  listPostings: { items: [{ ...summary, id: postingId, lists: [summary] }], next: null },
  getBoard: { items: [], totals: { unfilled: 2, next_24h: 0, to_decide: 1 } },
  getPosting: posting,
  reviewShift: { ...shift, hospital: HOSPITAL, list: summary },
  listWaves: { items: [{ id: "wider", wave: "wider", groups: [], sent_at: NOW, ...counts }] },
  getUrgentOptions: { recent: [{ ...shift, hospital_id: HOSPITAL.id }], plans: {} },
  getSuggestions: { wards: [], rate_notes: [] },
  measureReach: {
    items: [{ hospital_id: HOSPITAL.id, steps: [], wider: 7, uncovered_skill_ids: [] }],
  },
  confirmRequest: { ...amara, status: "confirmed" },
  postUrgentCover: posting,
  exportPosting: "Hospital,Ward",
};

async function pick(label, instant) {
  await press(new RegExp(`^${label}: `));
  if (Platform.OS === "android") {
    const [{ onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;
    return act(() => onValueChange({}, new Date(instant)));
  }
  fireEvent(screen.UNSAFE_getByType("DateTimePicker"), "valueChange", {}, new Date(instant));
  await press("Done");
}

it("goes from Lists to a list, its waves and a shift, and confirms a request", async () => {
  await renderApp(ADMIN, undefined, REPLIES);
  await control("To decide: 1");
  await press(/Theatres/);
  await press(/7 invited/);
  expect(await screen.findByRole("heading", { name: "Waves" })).toBeVisible();
  await press("Close");

  await press(/Anaesthetics · Theatre 4/);
  await control(/^Email Amara/);
  await press(/^Confirm Amara/);
  await waitFor(() => expect(server.calls.confirmRequest.mock.lastCall?.[0].id).toBe(amara.id));
});

it("publishes urgent cover at times from the phone's pickers, on the hospital's clock", async () => {
  await renderApp(ADMIN, undefined, REPLIES);
  await press("Urgent cover");
  await press(/Anaesthetics · Theatre 4/);
  await press(/Theatre 4 · Northgate General/);
  await pick("Date", "2032-07-20T00:00Z");
  await pick("Start", "2000-01-01T19:00Z");
  await pick("End", "2000-01-01T09:00Z");
  await press("Continue");
  await press("Publish");

  await waitFor(() => expect(server.calls.postUrgentCover).toHaveBeenCalled());
  expect(server.calls.postUrgentCover.mock.lastCall[0].body.shift).toMatchObject({
    starts_at: "2032-07-20T18:00:00.000Z",
    ends_at: "2032-07-21T08:00:00.000Z",
  });
});

it("imports a picked file into the editor, which saves the draft", async () => {
  const rows = [
    { row: 1, cells: ["Ward", "Skill", "Date", "Start", "End"] },
    { row: 2, cells: ["ICU", "Anaesthetics", "2032-07-18", "08:00", "16:00"] },
  ];
  const readImportCells = { sheets: [{ name: "", rows }] };
  await renderApp(ADMIN, "/editor", { ...REPLIES, readImportCells });
  await type("Title", "July");
  await press("Import");
  await press("Choose a file");
  await press("Add 1 shift");

  expect(server.calls.readImportCells).toHaveBeenCalledWith({ body: "the bytes of july.csv" });
  await waitFor(() =>
    expect(server.calls.createPosting.mock.lastCall?.[0].body).toMatchObject({
      title: "July",
      lists: [{ shifts: [{ ward: "ICU", starts_at: "2032-07-18T07:00:00.000Z" }] }],
    }),
  );
});

it("exports a list through the share sheet", async () => {
  await renderApp(ADMIN, `/lists/${postingId}`, REPLIES);
  await press("List actions");
  await press("Export as CSV", "menuitem");

  await waitFor(() => expect(shareAsync.mock.lastCall?.[0]).toBe("cache/Theatres.csv"));
  expect(mockFiles.get("cache/Theatres.csv")).toBe("\ufeffHospital,Ward");
});
