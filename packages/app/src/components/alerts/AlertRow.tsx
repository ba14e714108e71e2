import type { Alert } from "@shortbell/shared";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useRuntime } from "../../hooks/useRuntime";
import { Icon } from "../../ui/Icon";
import { Card, Column, Row } from "../../ui/Layout";
import { SectionHeading } from "../../ui/Section";
import { Text } from "../../ui/Text";
import { Tile } from "../../ui/Tile";
import { RADII, SPACING } from "../../ui/tokens";
import { Touchable } from "../../ui/Touchable";
import { formatAge, formatDay, joinDetails } from "../formatting";
import { GradeTile } from "../GradeTile";
import { ALERT_ICONS } from "./alertIcons";

interface Props {
  readonly alert: Alert;
  /** The time of the row above. A row on another day than that one gets a heading. */
  readonly previousCreatedAt: string | undefined;
  readonly nowMs: number;
}

export function AlertRow({ alert, previousCreatedAt, nowMs }: Props) {
  const { navigationTarget } = useRuntime();
  const day = formatDay(alert.createdAt, nowMs);
  const isUnread = alert.readAt === null;
  const tone = isUnread ? "brand" : "neutral";

  return (
    <Column gap="sm">
      {(previousCreatedAt === undefined || formatDay(previousCreatedAt, nowMs) !== day) && (
        <SectionHeading title={day} />
      )}
      <Touchable onPress={() => navigationTarget.openAlert(alert)}>
        <Card style={styles.card}>
          {alert.grade ? (
            <GradeTile grade={alert.grade} />
          ) : (
            <Tile tone={tone}>
              <Icon name={ALERT_ICONS[alert.kind]} size={20} color={tone} />
            </Tile>
          )}
          <Column isFlexible>
            <Row>
              <Text
                variant="label"
                color={isUnread ? "text" : "secondaryText"}
                numberOfLines={1}
                style={styles.name}
              >
                {alert.candidateName}
              </Text>
              <Text variant="caption" color={isUnread ? "brand" : "tertiaryText"}>
                {formatAge(alert.createdAt, nowMs)}
              </Text>
              {isUnread && <View role="img" aria-label="Unread" style={styles.unreadMark} />}
            </Row>
            <Text variant="caption" color="secondaryText" numberOfLines={2}>
              {describeAlert(alert)}
            </Text>
          </Column>
        </Card>
      </Touchable>
    </Column>
  );
}

function describeAlert({ kind, jobTitle, stageName }: Alert): string {
  switch (kind) {
    case "new_applicant":
      return `Applied for ${jobTitle}`;
    case "interview_completed":
      return joinDetails("Finished interview", jobTitle);
    case "stage_changed":
      return joinDetails(`Moved to ${stageName ?? "another stage"}`, jobTitle);
  }
}

const styles = StyleSheet.create(({ colors }) => ({
  card: { flexDirection: "row", alignItems: "center", padding: SPACING.md },
  name: { flex: 1 },
  unreadMark: { width: 8, height: 8, borderRadius: RADII.full, backgroundColor: colors.brand },
}));
