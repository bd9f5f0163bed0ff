// Starts the dev server, Metro for phones and the browser preview. Ctrl-C stops all three.
import concurrently from "concurrently";
import { networkInterfaces } from "node:os";
import process from "node:process";

const lanInterface = Object.values(networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === "IPv4" && !internal);
const host = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? lanInterface?.address ?? "localhost";
const apiUrl = `http://${host}:8080`;

process.stdout.write(
  `Browser preview: http://localhost:8082\nExpo Go: exp://${host}:8081\nAPI for phones: ${apiUrl}\n\n`,
);

const { result } = concurrently(
  [
    { command: "go run ./dev", cwd: "server" },
    {
      command: "expo start --go --port 8081",
      env: { EXPO_PUBLIC_API_URL: apiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: host },
    },
    { command: "expo start --port 8082", cwd: "dev", name: "preview", raw: false },
  ],
  // Raw output keeps the QR code that Metro prints for phones.
  { raw: true, killOthersOn: ["success", "failure"] },
);

result.catch(() => (process.exitCode = 1));
