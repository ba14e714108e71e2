import send from "@fastify/send";
import { idSchema } from "@shortbell/shared";
import { and, eq, isNotNull } from "drizzle-orm";
import { pick } from "es-toolkit";
import { z } from "zod";
import type { ServerContext } from "../context";
import { recordings } from "../db/schema";
import { createNotFoundError, HttpError } from "../http/errors";
import { NO_CONTENT, type Routes } from "../http/routes";
import { checkAudioSize, saveRecording } from "./recordings";
import { isValidSignedUrl } from "./signedUrls";

export function registerMediaRoute(routes: Routes, context: ServerContext) {
  routes.get(
    "/media/:id",
    {
      schema: {
        summary: "Download interview audio through its signed URL; supports range requests",
        params: z.object({ id: z.string() }),
        querystring: z.object({ expires: z.string().catch(""), signature: z.string().catch("") }),
      },
      compress: false,
      exposeHeadRoute: true,
    },
    async (request, reply) => {
      if (!isValidSignedUrl(context, request.params.id, request.query)) {
        throw new HttpError(403, "invalid_signature", "The URL has been altered or has expired.");
      }
      const [recording] = await context.database
        .select()
        .from(recordings)
        .where(and(eq(recordings.id, request.params.id), isNotNull(recordings.candidateKey)));
      if (!recording) throw createNotFoundError("recording");

      const file = await send(request.raw, recording.id, {
        root: context.settings.mediaDirectory,
        contentType: false,
        cacheControl: false,
      });
      if (file.type === "error") {
        const headers = pick(file.headers, ["Content-Range"]);
        throw new HttpError(
          file.statusCode,
          "unreadable_recording",
          "The file or range is not available.",
          headers,
        );
      }
      return reply
        .code(file.statusCode)
        .type(recording.contentType)
        .headers({
          "cache-control": "no-store",
          "x-content-type-options": "nosniff",
          ...file.headers,
        })
        .send(file.stream);
    },
  );
}

/** `routes` must be a plugin scope of its own, because this disables body parsing in it. */
export function registerAudioUploadRoute(routes: Routes, context: ServerContext) {
  routes.removeAllContentTypeParsers();
  routes.addContentTypeParser("*", (_request, _body, done) => done(null));

  routes.put(
    "/intake/workspaces/:workspaceId/candidates/:id/audio",
    {
      schema: {
        summary: "Upload or replace a candidate's interview audio",
        description: "The body is the file, with an audio/* content type.",
        params: z.object({ workspaceId: idSchema, id: idSchema }),
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      const contentType = /^audio\/[\w.+-]{1,100}/.exec(
        request.headers["content-type"]?.toLowerCase() ?? "",
      )?.[0];
      if (!contentType)
        throw new HttpError(415, "invalid_request", "content-type: must be audio/*");
      checkAudioSize(Number(request.headers["content-length"] ?? 0));
      const { workspaceId, id: candidateId } = request.params;
      await saveRecording(context, { workspaceId, candidateId, contentType, body: request.raw });
      return reply.code(204).send();
    },
  );
}
