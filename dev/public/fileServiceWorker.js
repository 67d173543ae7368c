// Serves the browser file store under /device/, so its URIs load as file:// URIs do on a phone.
const PATH_PREFIX = "/device/";

const readStoredFile = async (pathname) => {
  const names = pathname.split("/").filter(Boolean).map(decodeURIComponent);
  const fileName = names.pop();
  let directory = await navigator.storage.getDirectory();
  for (const name of names) directory = await directory.getDirectoryHandle(name);
  return new Response(await (await directory.getFileHandle(fileName)).getFile());
};

self.addEventListener("install", () => self.skipWaiting());
self.addEventListener("message", (event) => event.waitUntil(self.clients.claim()));
self.addEventListener("fetch", (event) => {
  const { pathname } = new URL(event.request.url);
  if (!pathname.startsWith(PATH_PREFIX)) return;
  // An empty body fails to decode as a missing file does, without the console error of a 404.
  event.respondWith(readStoredFile(pathname).catch(() => new Response(null, { status: 204 })));
});
