/** Starts the whole app as a phone would, for someone who is signed in or for nobody. */

import { act, render, screen } from "@testing-library/react-native";
import { App } from "../src/app";
import { endSession, useSession } from "../src/data/session";
import { followPath, forgetLink } from "../src/platform/links";
import { server } from "./fake-server";

export { server };

export const HOSPITAL = {
  id: "00000000-0000-4000-8000-000000000001",
  name: "Northgate General",
  timezone: "Europe/London",
  phone: null,
  address: null,
  report_to: null,
};
export const SKILL = { id: "00000000-0000-4000-8000-000000000002", name: "Anaesthetics" };

export const PROFESSIONAL = {
  id: "00000000-0000-4000-8000-000000000003",
  role: "professional",
  name: "Amara Okafor",
  email: "amara@example.org",
  mobile: "+447700900123",
  reg_number: "GMC 7012345",
  notify_email: true,
  notify_sms: true,
  notify_push: true,
  push_token: null,
  skills: [{ skill_id: SKILL.id, skill: SKILL, status: "verified", reason: null }],
  rights: [{ hospital_id: HOSPITAL.id, hospital: HOSPITAL, status: "verified", reason: null }],
  hospitals: [],
};

export const ADMIN = {
  ...PROFESSIONAL,
  id: "00000000-0000-4000-8000-000000000004",
  role: "admin",
  name: "Helen Marsh",
  email: "helen@example.org",
  reg_number: null,
  skills: [],
  rights: [],
  hospitals: [HOSPITAL],
};

// Fake timers let a test skip each wait, and leave none running after it.
beforeAll(() => jest.useFakeTimers());
afterEach(() => act(async () => endSession()));

/** A collection with no entry in `replies` is empty. */
export async function renderApp(me, path?: string, replies = {}) {
  jest.clearAllMocks();
  server.replies = { getMe: me, ...replies };
  useSession.setState({ token: me && "token", userId: me?.id ?? null });
  if (path) followPath(path);
  else forgetLink();
  render(<App />);
  await act(() => jest.advanceTimersByTimeAsync(0));
  await screen.findAllByRole("heading");
}
