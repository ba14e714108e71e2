import type { Grade } from "@shortbell/shared";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { Tile } from "../ui/Tile";
import type { Tone } from "../ui/tokens";

const GRADE_TONES: Record<Grade, Tone> = {
  A: "success",
  B: "info",
  C: "warning",
  D: "caution",
  F: "danger",
};

export function GradeTile({
  grade,
  size,
}: {
  readonly grade: Grade | null;
  readonly size?: number;
}) {
  const tone = grade ? GRADE_TONES[grade] : "neutral";
  return (
    <Tile
      accessible
      role="img"
      aria-label={grade ? `Grade ${grade}` : "No grade yet"}
      tone={tone}
      size={size}
    >
      {grade ? (
        <Text variant="title" color={tone}>
          {grade}
        </Text>
      ) : (
        <Icon name="hourglass-outline" size={18} color={tone} />
      )}
    </Tile>
  );
}
