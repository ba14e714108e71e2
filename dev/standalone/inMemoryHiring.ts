import { ApiError, type ManagerApi } from "@shortbell/app/ports";
import { SAMPLE_INTERVIEW } from "@shortbell/dev/sample/evidence";
import {
  createSampleCandidates,
  SAMPLE_JOBS,
  SAMPLE_WORKSPACE,
  type SampleCandidate,
} from "@shortbell/dev/sample/workspace";
import {
  type Candidate,
  type CandidateDetail,
  computeFitScore,
  computeGrade,
  createStageAssignment,
  findStage,
  isPublishToggle,
  type Job,
  type LiveEvent,
  rankCandidates,
} from "@shortbell/shared";

const SAMPLE_RECORDING_BYTES = 270_216;

export function createInMemoryHiring(audioUrl: string, publishEvent: (event: LiveEvent) => void) {
  const updatedAt = new Date().toISOString();
  const jobs = new Map(SAMPLE_JOBS.map((job) => [job.id, job]));
  const details = new Map(
    createSampleCandidates().map((sample) => [sample.candidate.id, createDetail(sample, audioUrl)]),
  );
  const appliedActionIds = new Set<string>();
  let pickCount = 0;

  const getDetail = (candidateId: string) => requireRecord(details.get(candidateId));

  function listJobCandidates(jobId: string): Candidate[] {
    requireRecord(jobs.get(jobId));
    return [...details.values()]
      .map(({ candidate }) => candidate)
      .filter((candidate) => candidate.jobId === jobId);
  }

  function getJob(jobId: string): Job {
    const job = requireRecord(jobs.get(jobId));
    const candidates = listJobCandidates(jobId);
    const countEntries = job.stages.map(({ id }) => [
      id,
      candidates.filter(({ stageId }) => stageId === id).length,
    ]);
    return {
      ...job,
      workspaceId: SAMPLE_WORKSPACE.id,
      candidateCount: candidates.length,
      newCount: 0,
      countsByStage: Object.fromEntries(countEntries),
      updatedAt,
    };
  }

  function updateCandidate(candidateId: string, fields: Partial<Candidate>) {
    const detail = getDetail(candidateId);
    details.set(candidateId, { ...detail, candidate: { ...detail.candidate, ...fields } });
    publishEvent({ type: "candidate.changed", jobId: detail.candidate.jobId, candidateId });
  }

  const api = {
    listJobs: async () => [...jobs.keys()].reverse().map(getJob),
    markJobSeen: async (jobId) => publishEvent({ type: "job.changed", jobId: getJob(jobId).id }),
    listCandidates: async (jobId) => rankCandidates(listJobCandidates(jobId)),
    getCandidateDetail: async (candidateId) => getDetail(candidateId),
    getCandidateSummary: async (candidateId) => getDetail(candidateId).candidate,
    getInterview: async (candidateId) => requireRecord(getDetail(candidateId).interview),
    setStar: async (candidateId, starred) => updateCandidate(candidateId, { starred }),

    async setJobStatus(jobId, status) {
      const job = requireRecord(jobs.get(jobId));
      if (!isPublishToggle(job.status, status))
        throw new ApiError(409, `status: cannot change from ${job.status}`);
      jobs.set(jobId, { ...job, status });
      publishEvent({ type: "job.changed", jobId });
      return getJob(jobId);
    },

    async moveCandidate(candidateId, { actionId, stageId, rejectReason }) {
      const stage = findStage(getJob(getDetail(candidateId).candidate.jobId).stages, stageId);
      if (!stage) throw new ApiError(422, "stageId: is not a stage of the candidate's job");
      if (!appliedActionIds.has(actionId))
        updateCandidate(candidateId, createStageAssignment(stage, rejectReason));
      appliedActionIds.add(actionId);
      return getDetail(candidateId).candidate;
    },
  } satisfies Partial<ManagerApi>;

  return {
    ...api,
    pickInterviewedCandidate() {
      const interviewed = [...details.values()].filter(({ interview }) => interview !== null);
      const { candidate } = requireRecord(interviewed[pickCount++ % interviewed.length]);
      return { candidate, job: getJob(candidate.jobId) };
    },
  };
}

function requireRecord<Value>(record: Value | null | undefined): Value {
  if (!record) throw new ApiError(404, "The record does not exist.");
  return record;
}

function createDetail(
  { candidate, evaluation, report }: SampleCandidate,
  audioUrl: string,
): CandidateDetail {
  const { id: candidateId, appliedAt: createdAt } = candidate;
  const fitScore = evaluation && computeFitScore(evaluation.competencies);
  const grade = fitScore === null ? null : computeGrade(fitScore);
  const recording = {
    id: candidateId,
    contentType: "audio/mpeg",
    byteCount: SAMPLE_RECORDING_BYTES,
  };
  return {
    candidate: {
      ...candidate,
      rejected: candidate.stageId === "rejected",
      rejectReason: null,
      fitScore,
      grade,
      interviewStatus: evaluation ? "completed" : "none",
      starred: false,
      updatedAt: createdAt,
    },
    evaluation: evaluation && grade && { ...evaluation, candidateId, grade, createdAt },
    interview: evaluation && {
      ...SAMPLE_INTERVIEW,
      candidateId,
      audioUrl,
      recording,
      completedAt: createdAt,
    },
    report: { ...report, candidateId, createdAt },
  };
}
