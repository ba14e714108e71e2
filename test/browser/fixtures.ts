import { test as baseTest, expect } from "@playwright/test";
import { readSampleAudio } from "@shortbell/dev/backend/sampleLoader";
import { createSampleEvaluation, SAMPLE_INTERVIEW } from "@shortbell/dev/sample/evidence";
import { signInOnPage, startAppHost } from "../support/appHost";
import { buildCandidate, buildEvaluation, buildInterview, buildReport } from "../support/events";

export { expect };

/** Drives the app on one page. Locators match visible elements only, since lists recycle rows. */
function createDevice(page, appUrl) {
  const getByRole = (role, name, options = {}) =>
    page.getByRole(role, { name, exact: true, ...options }).filter({ visible: true });
  const getButton = (name) => getByRole("button", name);
  const tapButton = (name) => getButton(name).click();
  const openTab = (name) => getByRole("tab", new RegExp(`^${name}`)).click();

  /** Leaves the pointer down. */
  async function startSwipe(name, distance) {
    await getButton(name).hover();
    const box = await getButton(name).boundingBox();
    await page.mouse.down();
    await page.mouse.move(box.x + box.width / 2 + distance, box.y + box.height / 2, { steps: 12 });
  }

  return {
    page,
    getByRole,
    getButton,
    tapButton,
    openTab,
    startSwipe,
    banners: page.getByTestId("push-banner"),
    getHeading: (name) => getByRole("heading", name),
    getText: (text) =>
      page.locator("#root, [role=dialog], dialog").getByText(text).filter({ visible: true }),
    signIn: (managerId) => signInOnPage(page, managerId),
    setOffline: (isOffline) => page.context().setOffline(isOffline),

    /** Works offline too, because a phone has its bundle installed. */
    async launchApp(path = "/") {
      const isBundleUrl = ({ pathname }) => !/^\/(api|pushes)/.test(pathname);
      await page.route(isBundleUrl, async (route) =>
        route.fulfill({ response: await route.fetch() }),
      );
      await page.goto("about:blank");
      await page.goto(appUrl + path);
    },

    async swipeRow(name, distance) {
      await startSwipe(name, distance);
      await page.mouse.up();
    },

    async openCandidate(name = /Mai Tran/) {
      await tapButton(/^Data Analyst/);
      await tapButton(name);
    },

    async openNotifications() {
      await openTab("Account");
      await tapButton("Notifications");
    },

    /** The text of the on-screen buttons that match `name`, from top to bottom. */
    listRows: (name) =>
      getButton(name).evaluateAll((rows) =>
        rows
          .map((row) => ({
            top: row.getBoundingClientRect().top,
            text: row.innerText
              .replace(/[\u200E\uE000-\uF8FF]/g, "")
              .replace(/\s+/g, " ")
              .trim(),
          }))
          .filter(({ top }) => top > 0)
          .toSorted((first, second) => first.top - second.top)
          .map(({ text }) => text),
      ),
  };
}

export const test = baseTest.extend({
  // oxlint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  server: async ({}, provide) => {
    const host = await startAppHost();
    await provide(host);
    await host.dispose();
  },

  /** Opens the app, signed out, on a device with its own storage. Any page error fails the test. */
  openDevice: async ({ browser, server }, provide) => {
    const contexts = [];
    const pageErrors = [];
    await provide(async (path = "/") => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      page.on("pageerror", (error) => pageErrors.push(error));
      await page.goto(server.appUrl + path);
      return createDevice(page, server.appUrl);
    });
    for (const context of contexts) {
      await context.pages()[0].unrouteAll({ behavior: "ignoreErrors" });
      await context.close();
    }
    expect(pageErrors).toEqual([]);
  },

  /** A device on which manager m1 is signed in. */
  device: async ({ openDevice }, provide) => {
    const device = await openDevice();
    await device.signIn();
    await provide(device);
  },
});

/** Imports a candidate with the sample interview, audio, evaluation and report. */
export async function importInterviewedCandidate({ intake }, fields = {}) {
  const candidate = buildCandidate(fields, { silent: true });
  const candidateId = candidate.data.id;
  await intake.sendEvents([
    candidate,
    buildInterview({ candidateId, ...SAMPLE_INTERVIEW }, { silent: true }),
    buildEvaluation({ candidateId, ...createSampleEvaluation([5, 5, 4, 4]) }),
    buildReport({ candidateId }),
  ]);
  await intake.uploadAudio(candidateId, await readSampleAudio());
}
