import type { Job } from "@shortbell/shared";
import { router } from "expo-router";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { IconButton } from "../../ui/Button";
import { Card, Column, Row } from "../../ui/Layout";
import { Tag } from "../../ui/Tag";
import { Text } from "../../ui/Text";
import { SPACING } from "../../ui/tokens";
import { Touchable } from "../../ui/Touchable";
import { formatCount, joinDetails } from "../formatting";
import { JobStatusTag } from "./JobStatusTag";
import { StageBreakdown } from "./StageBreakdown";

interface Props {
  readonly job: Job;
  readonly onOpenMenu: (jobId: string) => void;
}

export function JobCard({ job, onOpenMenu }: Props) {
  return (
    <View>
      <Touchable
        onPress={() => router.navigate({ pathname: "/jobs/[jobId]", params: { jobId: job.id } })}
      >
        <Card>
          <Column style={styles.heading}>
            <Text variant="heading" numberOfLines={2}>
              {job.title}
            </Text>
            <Text variant="caption" color="secondaryText" numberOfLines={1}>
              {joinDetails(formatCount(job.candidateCount, "candidate"), job.location)}
            </Text>
          </Column>
          <Row>
            <JobStatusTag status={job.status} />
            {job.newCount > 0 && <Tag tone="brand" label={`${job.newCount} new`} />}
          </Row>
          {job.candidateCount > 0 && <StageBreakdown job={job} />}
        </Card>
      </Touchable>
      <IconButton
        label={`Options for ${job.title}`}
        icon="ellipsis-horizontal"
        color="secondaryText"
        onPress={() => onOpenMenu(job.id)}
        style={styles.menuButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingRight: SPACING.xxl },
  menuButton: { position: "absolute", top: 6, right: SPACING.xs },
});
