import fc from "fast-check";
import { expect, test } from "vitest";
import { createStageAssignment, findInitialStage, findNextStage } from "./stages";

const STAGES = [
  { id: "rejected", order: 0, kind: "rejected" },
  { id: "applied", order: 2, kind: "active" },
  { id: "hired", order: 5, kind: "hired" },
  { id: "screen", order: 10, kind: "active" },
  { id: "offer", order: 30, kind: "active" },
];

test("advancing visits exactly the active stages in order, however the list is arranged", () => {
  fc.assert(
    fc.property(fc.shuffledSubarray(STAGES, { minLength: STAGES.length }), (stages) => {
      const visitedIds = [];
      for (let stage = findInitialStage(stages); stage; stage = findNextStage(stages, stage.id))
        visitedIds.push(stage.id);
      expect(visitedIds).toEqual(["applied", "screen", "offer"]);
    }),
  );
});

test.for(["hired", "rejected", "unknown"])("there is no next stage after %s", (stageId) => {
  expect(findNextStage(STAGES, stageId)).toBeNull();
});

test("a reject reason is kept only in the rejected stage", () => {
  expect(createStageAssignment(STAGES[0], "Skills")).toEqual({
    stageId: "rejected",
    rejected: true,
    rejectReason: "Skills",
  });
  expect(createStageAssignment(STAGES[1], "Skills")).toEqual({
    stageId: "applied",
    rejected: false,
    rejectReason: null,
  });
});
