import AxeBuilder from "@axe-core/playwright";
import { SAMPLE_STAGES } from "@shortbell/dev/sample/stages";
import { buildCandidate, buildJob } from "../support/events";
import { expect, importInterviewedCandidate, test } from "./fixtures";

const LONG_TEXT = " Wolfeschlegelsteinhausenbergerdorff".repeat(13);

/** Runs in the page. Returns the controls that are under 44 points or wider than the screen. */
function findBadlySizedControls() {
  const controls = document.querySelectorAll(
    "input, [role=button], [role=tab], [role=switch], [role=radio], [role=checkbox], [role=slider]",
  );
  return [...controls]
    .filter((control) => {
      const { width, height } = control.getBoundingClientRect();
      return (
        control.checkVisibility() &&
        (Math.round(Math.min(width, height)) < 44 || width > innerWidth)
      );
    })
    .map((control) => control.ariaLabel ?? control.textContent);
}

async function checkScreen({ page }) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const seriousViolations = violations.filter(
    ({ impact }) => impact === "serious" || impact === "critical",
  );
  expect.soft(seriousViolations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
  expect.soft(await page.evaluate(findBadlySizedControls)).toEqual([]);
}

for (const colorScheme of ["light", "dark"]) {
  test(`every ${colorScheme} screen passes axe and keeps its touch targets at 320 points with long names`, async ({
    server,
    openDevice,
  }) => {
    test.slow();
    await server.intake.sendEvents([
      buildJob({
        title: `Data Analyst${LONG_TEXT}`,
        stages: SAMPLE_STAGES.map((stage) => ({ ...stage, name: stage.name + LONG_TEXT })),
      }),
      buildCandidate({ id: "c2", name: "ليلى عبد الرحمن" }),
    ]);
    await importInterviewedCandidate(server, { name: `Mai Tran${LONG_TEXT}` });
    const device = await openDevice();
    await device.page.setViewportSize({ width: 320, height: 568 });
    await device.page.emulateMedia({ colorScheme });

    async function visitAndCheck(buttonName, expectedText) {
      await device.getButton(buttonName).or(device.getByRole("tab", buttonName)).first().click();
      await expect(device.getText(expectedText).first()).toBeInViewport({ ratio: 1 });
      await checkScreen(device);
    }

    await visitAndCheck("Sign in", "Enter your password.");
    await device.signIn();
    await visitAndCheck(/^Options for/, "Status");
    await visitAndCheck("Close", "1 open role");
    await visitAndCheck(/^Alerts/, "Today");
    await visitAndCheck("Account", "Workspace");
    await visitAndCheck("Notifications", "Alert me about");
    await device.tapButton("Back");
    await device.openTab("Jobs");
    await visitAndCheck(/^Data Analyst/, "Pending");
    await visitAndCheck("Stage", "Onsite");
    await device.tapButton("Close");
    await visitAndCheck(/Mai Tran/, "Summary");
    await visitAndCheck("Interview", "1:30");
    await visitAndCheck("Resume report", "Strengths");
    await visitAndCheck("Advance", "Undo");
    await visitAndCheck("Pass", "Reason (optional)");
  });
}
