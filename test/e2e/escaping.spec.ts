import { AWKWARD, createAwkwardList } from "../trust/routes/awkward-text";
import { expect, test } from "./harness";

const INJECTED_ELEMENTS = '#root script, img[src="x"], a[href^="javascript:"]';

test("markup in a shift's fields renders as text for a professional", async ({ standIn, open }) => {
  const { person, shift } = await createAwkwardList(standIn);

  const page = await open(person, `/shifts/${shift.id}`);

  await expect(page.getByText(AWKWARD.notes).first()).toBeVisible();
  await expect(page.locator(INJECTED_ELEMENTS)).toHaveCount(0);
});

test("markup in a request renders as text for an administrator", async ({ standIn, open }) => {
  const { admin, shift } = await createAwkwardList(standIn);

  const page = await open(admin, `/shifts/${shift.id}`);

  await expect(page.getByText(AWKWARD.remark).first()).toBeVisible();
  await expect(page.locator(INJECTED_ELEMENTS)).toHaveCount(0);
});
