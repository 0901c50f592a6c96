import { execSync } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:http";

import serveHandler from "serve-handler";

const OUTPUT_DIRECTORY = "dev/dist";

/** Exports the dev entry for the browser and serves it on loopback. Returns `{ url, close }`. */
export async function servePreview() {
  execSync("npm run -s export:preview", { stdio: "inherit" });

  const options = {
    public: OUTPUT_DIRECTORY,
    rewrites: [{ source: "**", destination: "/index.html" }],
  };
  const server = createServer((request, response) => serveHandler(request, response, options));
  await once(server.listen(0, "127.0.0.1"), "listening");
  return { url: `http://127.0.0.1:${server.address().port}`, close: () => server.close() };
}
