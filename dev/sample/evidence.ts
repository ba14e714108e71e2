import type { TranscriptSegment } from "@shortbell/shared";

/** The words of interview.mp3, which was synthesized with eSpeak NG. Speakers alternate. */
const LINES: [startMs: number, endMs: number, text: string][] = [
  [0, 4400, "Thanks for joining. Tell me about a recent project that you are proud of."],
  [
    5500,
    18_000,
    "Last year our orders kept arriving late on busy days, and nobody knew why. I spent a week following single orders from checkout to delivery. It turned out that urgent and routine work were waiting in the same queue.",
  ],
  [20_000, 23_000, "How did you get the rest of the team behind a change?"],
  [
    24_000,
    34_400,
    "I wrote a one-page note with the numbers and two options, and asked support and finance to find the holes in it. They found one, so I changed the plan before we built anything.",
  ],
  [37_000, 39_900, "What did you do in the end, and what was the result?"],
  [
    42_000,
    50_600,
    "We split the queue in two, and moved one region at a time so that we could always go back. Late orders fell from nine percent to under two within a month.",
  ],
  [53_500, 56_400, "Tell me about something that went wrong along the way."],
  [
    57_500,
    67_600,
    "I forgot to warn the weekend shift, and they lost a morning to it. I apologised, wrote up what happened, and now every launch of mine starts with a list of who needs to know.",
  ],
  [70_000, 72_300, "What would you like to get better at next?"],
  [
    73_500,
    82_400,
    "Delegating. I still keep the hard parts for myself, and that slows other people down. I would like to coach someone through a project like this one.",
  ],
  [84_500, 87_700, "Thank you. That is all of my questions for today."],
];

export const SAMPLE_INTERVIEW = {
  durationMs: 90_000,
  transcript: LINES.map(([startMs, endMs, text], index): TranscriptSegment => ({
    speaker: index % 2 === 0 ? "ai" : "candidate",
    startMs,
    endMs,
    text,
  })),
};

const COMPETENCIES = [
  {
    name: "Problem solving",
    weight: 0.38,
    citations: [
      {
        quote:
          "We split the queue in two, and moved one region at a time so that we could always go back.",
        startMs: 42_000,
      },
    ],
  },
  {
    name: "Communication",
    weight: 0.26,
    citations: [
      { quote: "I wrote a one-page note with the numbers and two options.", startMs: 24_000 },
    ],
  },
  {
    name: "Ownership",
    weight: 0.22,
    citations: [
      {
        quote: "I forgot to warn the weekend shift, and they lost a morning to it.",
        startMs: 57_500,
      },
    ],
  },
  {
    name: "Teamwork",
    weight: 0.14,
    citations: [{ quote: "Delegating. I still keep the hard parts for myself.", startMs: 73_500 }],
  },
];

/** `scores` has one value from 1 to 5 for each of the four competencies. */
export function createSampleEvaluation(scores: readonly number[]) {
  const isStrong = scores.every((score) => score >= 3);
  return {
    summary: isStrong
      ? "Finds the cause before proposing a fix, and rolls changes out in steps that can be undone. Open about mistakes. Delegation is the area to probe."
      : "Describes one project clearly, but gave little evidence of the depth that this role needs.",
    competencies: COMPETENCIES.map((competency, index) => ({
      ...competency,
      score: scores[index] ?? 3,
    })),
  };
}

export function createSampleReport(yearCount: number) {
  return {
    summary: `${yearCount} years of relevant work, most recently at a regional logistics company. The resume covers the main requirements of the role.`,
    strengths: [
      "Led a cross-team project with a measured result",
      "Steady growth in responsibility",
      "Has worked in a remote team",
    ],
    concerns: ["No experience at this company's scale", "Notice period of three months"],
  };
}
