import type { Candidate } from "@shortbell/shared";
import { useSessionScope } from "../hooks/useRuntime";
import { IconButton } from "../ui/Button";

export function StarButton({ candidate }: { readonly candidate: Candidate }) {
  const { decisions } = useSessionScope();
  return (
    <IconButton
      role="checkbox"
      label={`Star ${candidate.name}`}
      aria-checked={candidate.starred}
      icon={candidate.starred ? "star" : "star-outline"}
      color={candidate.starred ? "star" : "outline"}
      onPress={() => decisions.toggleStar(candidate)}
    />
  );
}
