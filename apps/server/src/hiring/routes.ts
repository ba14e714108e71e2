import {
  candidateDetailSchema,
  candidateSchema,
  idSchema,
  interviewSchema,
  jobSchema,
  jobStatusRequestSchema,
  moveRequestSchema,
  starRequestSchema,
} from "@shortbell/shared";
import { z } from "zod";
import { getPrincipal } from "../accounts/authentication";
import type { ServerContext } from "../context";
import { runWorkspaceTransaction } from "../db/workspaceTransaction";
import { createNotFoundError } from "../http/errors";
import { NO_CONTENT, type Routes } from "../http/routes";
import { findInterview, getCandidateDetail } from "./candidateDetail";
import { getCandidateSummary, listCandidates, requireCandidate, setStar } from "./candidates";
import { listJobs, markJobSeen, toggleJobStatus } from "./jobs";
import { applyMoveRequest } from "./moves";

const params = z.object({ id: idSchema });

export function registerHiringRoutes(routes: Routes, context: ServerContext) {
  registerJobRoutes(routes, context);
  registerCandidateRoutes(routes, context);
}

function registerJobRoutes(routes: Routes, context: ServerContext) {
  const { database } = context;

  routes.get(
    "/jobs",
    { schema: { summary: "List the workspace's jobs", response: { 200: z.array(jobSchema) } } },
    (request) => listJobs(database, getPrincipal(request)),
  );

  routes.get(
    "/jobs/:id/candidates",
    {
      schema: {
        summary: "List a job's candidates in rank order",
        params,
        response: { 200: z.array(candidateSchema) },
      },
    },
    (request) => listCandidates(database, getPrincipal(request), request.params.id),
  );

  routes.post(
    "/jobs/:id/seen",
    { schema: { summary: "Reset a job's newCount", params, response: NO_CONTENT } },
    async (request, reply) => {
      const { workspaceId, managerKey } = getPrincipal(request);
      await runWorkspaceTransaction(context, workspaceId, (transaction) =>
        markJobSeen(transaction, managerKey, request.params.id),
      );
      return reply.code(204).send();
    },
  );

  routes.post(
    "/jobs/:id/status",
    {
      schema: {
        summary: "Publish or pause a job",
        params,
        body: jobStatusRequestSchema,
        response: { 200: jobSchema },
      },
    },
    (request) => {
      const principal = getPrincipal(request);
      return runWorkspaceTransaction(context, principal.workspaceId, async (transaction) => {
        await toggleJobStatus(
          transaction,
          principal.managerId,
          request.params.id,
          request.body.status,
        );
        const [job] = await listJobs(transaction.database, principal, request.params.id);
        if (!job) throw createNotFoundError("job");
        return job;
      });
    },
  );
}

function registerCandidateRoutes(routes: Routes, context: ServerContext) {
  const { database } = context;

  routes.get(
    "/candidates/:id",
    {
      schema: {
        summary: "Get a candidate with evaluation, interview and report",
        params,
        response: { 200: candidateDetailSchema },
      },
    },
    (request) => getCandidateDetail(context, getPrincipal(request), request.params.id),
  );

  routes.get(
    "/candidates/:id/summary",
    {
      schema: {
        summary: "Get a candidate's pipeline row",
        params,
        response: { 200: candidateSchema },
      },
    },
    async (request) => {
      const principal = getPrincipal(request);
      const target = await requireCandidate(database, principal.workspaceId, request.params.id);
      return getCandidateSummary(database, principal, target);
    },
  );

  routes.get(
    "/candidates/:id/interview",
    {
      schema: {
        summary: "Get a completed interview with a new audioUrl",
        params,
        response: { 200: interviewSchema },
      },
    },
    async (request) => {
      const { candidate } = await requireCandidate(
        database,
        getPrincipal(request).workspaceId,
        request.params.id,
      );
      const interview = await findInterview(context, candidate);
      if (!interview) throw createNotFoundError("interview");
      return interview;
    },
  );

  routes.post(
    "/candidates/:id/stage",
    {
      schema: {
        summary: "Move a candidate, once per actionId",
        params,
        body: moveRequestSchema,
        response: { 200: candidateSchema },
      },
    },
    (request) => {
      const principal = getPrincipal(request);
      return runWorkspaceTransaction(context, principal.workspaceId, (transaction) =>
        applyMoveRequest(transaction, principal, request.params.id, request.body),
      );
    },
  );

  routes.put(
    "/candidates/:id/star",
    {
      schema: {
        summary: "Set this manager's private star",
        params,
        body: starRequestSchema,
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      const { workspaceId, managerKey } = getPrincipal(request);
      await runWorkspaceTransaction(context, workspaceId, (transaction) =>
        setStar(transaction, managerKey, request.params.id, request.body.starred),
      );
      return reply.code(204).send();
    },
  );
}
