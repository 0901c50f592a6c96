import { servePreview } from "../../scripts/preview/servePreview";

export default async function startServer() {
  const { url, close } = await servePreview();
  process.env.PLAYWRIGHT_TEST_BASE_URL = url;
  return close;
}
