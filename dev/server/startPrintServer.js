import { once } from "node:events";
import { createServer } from "node:http";
import { text as readText } from "node:stream/consumers";
import sirv from "sirv";
import createPdfRenderer from "./createPdfRenderer.js";

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/**
 * Serves POST /print on a free loopback port, and the files of `staticDirectory` when given.
 * Resolves to `{ url, close }`.
 */
const startPrintServer = async (staticDirectory) => {
  const renderer = createPdfRenderer();
  const serveStaticFile = staticDirectory
    ? sirv(staticDirectory, { etag: true })
    : (request, response) => response.writeHead(404).end();

  const server = createServer(async (request, response) => {
    const { pathname, searchParams } = new URL(request.url, "http://localhost");
    if (request.method !== "POST" || pathname !== "/print")
      return serveStaticFile(request, response);

    // A browser sends Origin with every POST. Another local client is identified by Host alone.
    const { host, origin = `http://${host}` } = request.headers;
    if (!LOOPBACK_ORIGIN_PATTERN.test(origin)) return response.writeHead(403).end();
    response.setHeader("Access-Control-Allow-Origin", origin);
    try {
      const pdf = await renderer.renderPdf({
        html: await readText(request),
        width: Number(searchParams.get("width")),
        height: Number(searchParams.get("height")),
      });
      return response.writeHead(200, { "Content-Type": "application/pdf" }).end(pdf);
    } catch (error) {
      return response.writeHead(500).end(error.message);
    }
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close: async () => {
      server.close();
      server.closeAllConnections();
      await renderer.close();
    },
  };
};

export default startPrintServer;
