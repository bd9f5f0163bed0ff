import AxeBuilder from "@axe-core/playwright";
import { type TFunction, createInstance } from "i18next";
import path from "node:path";
import { el } from "@/i18n/el";
import { en } from "@/i18n/en";
import { ROOT_DIRECTORY } from "../support/environment";
import { test as base, expect } from "../support/fixtures";

const ANIMATION_DURATION_MS = 700;

interface ScreenshotFixtures {
  /** Translates into the language of the project. */
  t: TFunction;
  /** Saves screenshots/<name>.<project>.png and fails on a serious or critical axe-core finding. */
  captureScreen: (name: string) => Promise<void>;
}

export const test = base.extend<ScreenshotFixtures>({
  t: async ({ locale }, provide) => {
    const translation = locale === "el-GR" ? el : en;
    await provide(
      await createInstance().init({
        lng: "en",
        resources: { en: { translation } },
        interpolation: { escapeValue: false },
      }),
    );
  },
  captureScreen: async ({ page, context }, provide, { project }) => {
    const session = await context.newCDPSession(page);
    await session.send("Emulation.setSafeAreaInsetsOverride", { insets: { top: 44, bottom: 28 } });

    await provide(async (name) => {
      await page.addStyleTag({ content: "#demo-sign-in { display: none }" });
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({
        path: path.join(ROOT_DIRECTORY, "screenshots", `${name}.${project.name}.png`),
      });

      // A phone scrolls by touch, so its scroll views need no keyboard focus.
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .disableRules("scrollable-region-focusable")
        .analyze();
      const findings = violations
        .filter(({ impact }) => impact === "serious" || impact === "critical")
        .flatMap(({ id, nodes }) =>
          nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`),
        );
      expect.soft(findings, `axe-core findings on ${name}`).toEqual([]);
    });
  },
});
