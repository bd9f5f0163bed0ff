import { defineConfig } from "@playwright/test";
import { baseConfig } from "../support/environment";

export default defineConfig(baseConfig, {
  use: { deviceScaleFactor: 2 },
  projects: [
    { name: "light-en", use: { colorScheme: "light" } },
    {
      name: "dark-el",
      use: { colorScheme: "dark", locale: "el-GR", viewport: { width: 320, height: 692 } },
    },
  ],
});
