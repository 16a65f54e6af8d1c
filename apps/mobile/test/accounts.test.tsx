import { randomUUID } from "node:crypto";
import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as Notifications from "expo-notifications";
import { getItemAsync } from "expo-secure-store";
import { aShift } from "../../../packages/core/test/records";
import { press, type } from "./gestures";
import { ADMIN, HOSPITAL, PROFESSIONAL, renderApp, SKILL, server } from "./render-app";

it("signs in, keeps the token in the keychain, and follows the link that was waiting", async () => {
  await renderApp(null, "/profile", {
    getMe: PROFESSIONAL,
    signIn: { token: "secret", user: PROFESSIONAL },
  });
  await type("Email address", PROFESSIONAL.email);
  await press("Send code");
  await type("Sign-in code", "123456");

  expect(await screen.findByText(PROFESSIONAL.reg_number)).toBeVisible();
  expect(await getItemAsync("wardwave.session")).toContain("secret");
});

it("sets up a new professional's profile", async () => {
  const newcomer = { ...PROFESSIONAL, name: "", mobile: null, skills: [], rights: [] };
  await renderApp(newcomer, undefined, {
    listSkills: { items: [SKILL], next: null },
    listHospitals: { items: [HOSPITAL], next: null },
    editMe: PROFESSIONAL,
  });
  await type("Full name", "Amara Okafor");
  await type("Mobile number", "+44 7700 900123");
  await press(/^Skills/);
  fireEvent.press(await screen.findByText(SKILL.name));
  await press(/^Admitting rights/);
  fireEvent.press(await screen.findByText(HOSPITAL.name));
  await press("Save and continue");

  expect(await screen.findByRole("heading", { name: "Open shifts" })).toBeVisible();
  expect(server.calls.editMe.mock.lastCall[0].body).toMatchObject({
    skill_ids: [SKILL.id],
    hospital_ids: [HOSPITAL.id],
  });
});

it("leaves nothing on the phone after signing out", async () => {
  await renderApp(PROFESSIONAL, "/profile");
  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toHaveLength(1));
  await press("Sign out");
  await screen.findByText("Sign out?");
  fireEvent.press(screen.getAllByRole("button", { name: "Sign out" }).at(-1));

  expect(await screen.findByLabelText("Email address")).toBeVisible();
  await act(() => jest.advanceTimersByTimeAsync(5000));
  expect(server.calls.signOut).toHaveBeenCalled();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(JSON.parse(await getItemAsync("wardwave.session")).state.token).toBeNull();
});

it("opens a group and adds a member", async () => {
  const group = { id: "core", hospital_id: HOSPITAL.id, name: "Core team", members: [] };
  await renderApp(ADMIN, "/groups", {
    listGroups: { items: [group], next: null },
    listProfessionals: { items: [PROFESSIONAL], next: null, skills: {} },
    addMember: group,
  });
  await press("Core team");
  await press("Add members");
  await press(PROFESSIONAL.name, "checkbox");

  await waitFor(() =>
    expect(server.calls.addMember).toHaveBeenCalledWith({ id: "core", user_id: PROFESSIONAL.id }),
  );
});

it("shows a verification card, which cannot be approved while offline", async () => {
  const right = { ...PROFESSIONAL.rights[0], status: "pending" };
  const card = { id: "card", version: 3, user: PROFESSIONAL, right, skills: PROFESSIONAL.skills };
  await renderApp(ADMIN, "/verification", {
    listVerifications: { items: [card], next: null, pending: 1 },
    approveVerification: card,
  });
  const approve = await screen.findByRole("button", { name: "Approve" });
  const [report] = NetInfo.addEventListener.mock.lastCall;

  await act(async () => report({ isInternetReachable: false }));
  expect(approve).toBeDisabled();
  expect(screen.getByText(/^Last updated today at/)).toBeVisible();

  await act(async () => report({ isInternetReachable: true }));
  fireEvent.press(approve);
  await waitFor(() =>
    expect(server.calls.approveVerification).toHaveBeenCalledWith({
      id: "card",
      body: { version: 3 },
    }),
  );
});

describe("push", () => {
  const registration = { body: { push_token: "device-token" } };

  function phoneAnswers(before, after) {
    Notifications.getPermissionsAsync.mockResolvedValue({ status: before });
    Notifications.requestPermissionsAsync.mockResolvedValue({ status: after });
    Notifications.getDevicePushTokenAsync.mockResolvedValue({ data: "device-token" });
  }

  const tapOn = (data) => ({ notification: { request: { content: { data }, trigger: null } } });

  it("asks after a save and not at launch, then registers the token", async () => {
    phoneAnswers("undetermined", "granted");
    await renderApp(PROFESSIONAL, "/profile", { editMe: PROFESSIONAL });
    await screen.findByText("Turn on notifications");
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();

    await press("SMS", "switch");
    await waitFor(() => expect(server.calls.editMe).toHaveBeenCalledWith(registration));
  });

  it("stores no token when the permission is denied, and Profile shows the hint", async () => {
    phoneAnswers("undetermined", "denied");
    await renderApp(PROFESSIONAL, "/notifications");
    await press("Turn on notifications");
    await press("Profile", "tab");

    expect(await screen.findByText(/^Notifications are off on this phone/)).toBeVisible();
    expect(server.calls.editMe).not.toHaveBeenCalled();
  });

  it("says so when the phone gives no token, and registers on another try", async () => {
    phoneAnswers("granted", "granted");
    Notifications.getDevicePushTokenAsync.mockRejectedValueOnce(new Error("No push service"));
    await renderApp(PROFESSIONAL, "/profile", { editMe: PROFESSIONAL });
    await press("Try again");
    await waitFor(() => expect(server.calls.editMe).toHaveBeenCalledWith(registration));
  });

  it("opens the shift whose notification launched the app, then the list of a later tap", async () => {
    const [shift_id, posting_id] = [randomUUID(), randomUUID()];
    phoneAnswers("denied");
    Notifications.getLastNotificationResponse.mockReturnValueOnce(tapOn({ shift_id, posting_id }));
    const items = [aShift({ list: { posting_id, title: "ICU nights" } })];
    await renderApp(PROFESSIONAL, undefined, { listOpenShifts: { items, next: null } });
    await waitFor(() => expect(server.calls.getShift).toHaveBeenCalledWith({ id: shift_id }));

    const [onTap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
    await act(async () => onTap(tapOn({ shift_id: "", posting_id })));
    expect(await screen.findByRole("heading", { name: "ICU nights" })).toBeVisible();
  });
});
