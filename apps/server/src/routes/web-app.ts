/** Serves the web app's export, from files that the build has already compressed. */

import { extname } from "node:path";
import { APP_BASE_PATH } from "@wardwave/core";
import { Router } from "express";
import staticFiles from "express-static-gzip";
import { notFound } from "../refusal";

/** Expo puts a hash of the contents in the name of each script and asset. */
const HASHED_NAME = /[.-][0-9a-f]{32}[^/]*$/;

export function webAppRouter(root: string): Router {
  const router = Router();
  router.get("/", (_request, response) => response.redirect(`${APP_BASE_PATH}/`));

  router.use(
    APP_BASE_PATH,
    staticFiles(root, {
      index: false,
      enableBrotli: true,
      orderPreference: ["br"],
      serveStatic: {
        // The export keeps its fonts under a folder named .pnpm.
        dotfiles: "allow",
        setHeaders(response, path) {
          const forGood = "public, max-age=31536000, immutable";
          response.setHeader("Cache-Control", HASHED_NAME.test(path) ? forGood : "no-cache");
        },
      },
    }),
  );

  // Any other path without an extension is a screen, which the app finds for itself.
  router.get(`${APP_BASE_PATH}/{*screen}`, (request, response, next) => {
    if (extname(request.path)) throw notFound("file");
    const headers = { "Cache-Control": "no-cache" };
    response.sendFile("index.html", { root, headers }, (error) => {
      if (error && !response.headersSent) next(notFound("page"));
    });
  });
  return router;
}
