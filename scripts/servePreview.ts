/** Serves the output of `npm run build:preview` on loopback, at the port given as the argument. */
import { createServer } from "node:http";
import serveFiles from "serve-handler";

createServer((request, response) => serveFiles(request, response, { public: "dev/dist" })).listen(
  Number(process.argv[2]),
  "127.0.0.1",
);
