import { act, screen, waitFor } from "@testing-library/react-native";
import * as Calendar from "expo-calendar/legacy";
import { Linking } from "react-native";
import { aRequest, aShift, NOW } from "../../../packages/core/test/records";
import { control, press } from "./gestures";
import { PROFESSIONAL, renderApp, server } from "./render-app";

const mockEvents = new Map();

jest.mock("expo-calendar/legacy", () => ({
  EntityTypes: { EVENT: "event" },
  requestCalendarPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getCalendarsAsync: async () => [
    { id: "holidays", allowsModifications: false },
    { id: "own", allowsModifications: true },
  ],
  getDefaultCalendarAsync: async () => ({ id: "own" }),
  getEventsAsync: async (calendars, from, to) =>
    [...mockEvents.values()].filter(
      (event) =>
        calendars.includes(event.calendarId) && event.startDate >= from && event.endDate <= to,
    ),
  async createEventAsync(calendarId, event) {
    const id = String(mockEvents.size);
    mockEvents.set(id, { ...event, id, calendarId });
  },
  updateEventAsync: async (id, event) => mockEvents.set(id, { ...mockEvents.get(id), ...event }),
  deleteEventAsync: async (id) => mockEvents.delete(id),
}));

const id = "00000000-0000-4000-8000-000000000010";
const open = aShift({ id, hospital: { phone: "+44 20 7946 0000" } });
const confirmed = { ...open, filled: 1, my_request: aRequest({ status: "confirmed" }) };
const collection = (...items) => ({ items, next: null });
const events = () => [...mockEvents.values()];

function becomes(shift, kind) {
  server.replies.getShift = shift;
  return act(async () => server.emit("notification", { id: "news", kind }));
}

beforeEach(() => {
  jest.setSystemTime(new Date(NOW));
  mockEvents.clear();
});

it("requests a shift in two taps, naming the version that was seen", async () => {
  const requested = { ...open, my_request: aRequest() };
  await renderApp(PROFESSIONAL, undefined, {
    listOpenShifts: collection(open),
    getShift: open,
    requestShift() {
      server.replies.getShift = requested;
      return { ...requested.my_request, shift: requested };
    },
  });
  await press(/Anaesthetics · Theatre 4/);
  await press("Request shift");

  expect(await control("Withdraw")).toBeVisible();
  expect(server.calls.requestShift.mock.lastCall[0].body).toMatchObject({
    shift_id: id,
    version: 1,
  });
});

it("calls the hospital from a confirmed shift", async () => {
  await renderApp(PROFESSIONAL, `/shifts/${id}`, { getShift: confirmed });
  Linking.openURL.mockResolvedValueOnce(true);
  await press("Call Northgate");
  expect(Linking.openURL).toHaveBeenCalledWith("tel:+442079460000");
});

describe("the phone's calendar", () => {
  it("takes a shift from My shifts at the right instant, and only once", async () => {
    await renderApp(PROFESSIONAL, "/my-shifts?segment=confirmed", {
      listMyRequests: collection({ ...confirmed.my_request, shift: confirmed }),
    });
    await press("Add to calendar");
    await press("Added to calendar");
    await screen.findByText("Your calendar is up to date");

    expect(events()).toMatchObject([
      {
        calendarId: "own",
        startDate: new Date("2032-07-18T06:30Z"),
        endDate: new Date("2032-07-18T14:30Z"),
        timeZone: "Europe/London",
      },
    ]);
  });

  it("explains a denied permission, and leads to Settings", async () => {
    await renderApp(PROFESSIONAL, `/shifts/${id}`, { getShift: confirmed });
    Calendar.requestCalendarPermissionsAsync.mockResolvedValueOnce({ granted: false });
    await press("Add to calendar");

    expect(await screen.findByText(/needs permission to use your calendar/)).toBeVisible();
    await press("Open Settings");
    await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
    expect(events()).toEqual([]);
  });

  it("follows a shift that moves by months, and drops one that is cancelled", async () => {
    await renderApp(PROFESSIONAL, `/shifts/${id}`, { getShift: confirmed });
    await press("Add to calendar");
    await control("Added to calendar");

    const times = { starts_at: "2032-10-18T09:00:00.000Z", ends_at: "2032-10-18T17:00:00.000Z" };
    const moved = { ...confirmed, ...times, version: 2 };
    await becomes(moved, "changed");
    await press("Update calendar");
    await control("Added to calendar");
    expect(events()).toMatchObject([{ startDate: new Date(times.starts_at) }]);

    const my_request = aRequest({ status: "cancelled", decided_at: NOW });
    await becomes({ ...moved, status: "cancelled", my_request }, "cancelled");
    await press("Remove from calendar");
    await waitFor(() => expect(events()).toEqual([]));
  });
});
