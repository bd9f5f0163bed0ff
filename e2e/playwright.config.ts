import { defineConfig } from "@playwright/test";
import { baseConfig } from "./support/environment";

const EMPTY_DATABASE_TEST = "01-fresh-install.spec.ts";

export default defineConfig(baseConfig, {
  projects: [
    { name: "empty-database", testMatch: EMPTY_DATABASE_TEST },
    {
      name: "app",
      testIgnore: [EMPTY_DATABASE_TEST, "screenshots/**", "benchmark/**"],
      dependencies: ["empty-database"],
    },
  ],
});
