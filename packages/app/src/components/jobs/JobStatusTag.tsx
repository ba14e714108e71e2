import type { JobStatus } from "@shortbell/shared";
import { Tag } from "../../ui/Tag";

const STATUS_TAGS = {
  draft: { label: "Draft", tone: "neutral" },
  published: { label: "Published", tone: "success" },
  paused: { label: "Paused", tone: "warning" },
  closed: { label: "Closed", tone: "neutral" },
} as const;

export function JobStatusTag({ status }: { readonly status: JobStatus }) {
  return <Tag {...STATUS_TAGS[status]} />;
}
