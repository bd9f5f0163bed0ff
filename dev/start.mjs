// Starts the dev server, Metro for phones and the browser preview. Ctrl-C stops all three.
import concurrently from "concurrently";
import { lanNetwork } from "lan-network";
import process from "node:process";

const { address } = await lanNetwork();
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${address}:8080`;

process.stdout.write(
  `Browser preview: http://localhost:8082\nExpo Go: exp://${address}:8081\nAPI for phones: ${apiUrl}\n\n`,
);

const { result } = concurrently(
  [
    { command: "go run ./dev", cwd: "server" },
    { command: "expo start --go --port 8081", env: { EXPO_PUBLIC_API_URL: apiUrl } },
    { command: "expo start --port 8082", cwd: "dev", name: "preview", raw: false },
  ],
  // Raw output keeps the QR code that Metro prints for phones.
  { raw: true, killOthersOn: ["success", "failure"] },
);

result.catch(() => (process.exitCode = 1));
