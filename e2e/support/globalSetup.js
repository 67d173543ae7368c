import serveWebBuild from "../../dev/server/serveWebBuild.js";

export default async function startServer() {
  const server = await serveWebBuild();
  process.env.APP_URL = server.url;
  return server.close;
}
