import type { Stage } from "@shortbell/shared";

export const SAMPLE_STAGES: Stage[] = [
  { id: "applied", name: "Applied", order: 1, kind: "active" },
  { id: "screen", name: "Screen", order: 2, kind: "active" },
  { id: "onsite", name: "Onsite", order: 3, kind: "active" },
  { id: "offer", name: "Offer", order: 4, kind: "active" },
  { id: "hired", name: "Hired", order: 5, kind: "hired" },
  { id: "rejected", name: "Rejected", order: 6, kind: "rejected" },
];
