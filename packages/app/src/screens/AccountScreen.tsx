import { useValue } from "@legendapp/state/react";
import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet } from "react-native-unistyles";
import { formatCount } from "../components/formatting";
import { useRuntime, useSessionScope } from "../hooks/useRuntime";
import { countDecisions } from "../state/actions/actions";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Icon } from "../ui/Icon";
import { Column, Row } from "../ui/Layout";
import { ListGroup, ListItem } from "../ui/ListGroup";
import { LargeHeader, Screen, ScrollContent } from "../ui/Screen";
import { Section } from "../ui/Section";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";
import { Tile } from "../ui/Tile";
import { SPACING } from "../ui/tokens";

export function AccountScreen() {
  const { manager, workspace } = useSessionScope().session;
  return (
    <Screen>
      <LargeHeader title="Account" subtitle="Hiring manager" />
      <ScrollContent>
        <ListGroup>
          <Row gap="md" style={styles.profile}>
            <Tile tone="brand" size={52}>
              <Icon name="person" color="brand" />
            </Tile>
            <Column isFlexible>
              <Text variant="heading" numberOfLines={2}>
                {manager.displayName}
              </Text>
              <Text variant="caption" color="secondaryText" numberOfLines={2}>
                {manager.email}
              </Text>
            </Column>
          </Row>
          <ListItem icon="business-outline" label="Workspace" value={workspace.name} />
        </ListGroup>
        <Section title="Settings" footnote="Job setup, billing and administration are on the web.">
          <ListGroup>
            <ListItem
              icon="notifications-outline"
              label="Notifications"
              onPress={() => router.navigate("/notifications")}
            />
          </ListGroup>
        </Section>
        <SignOutItem />
      </ScrollContent>
    </Screen>
  );
}

function SignOutItem() {
  const { signOut } = useRuntime().sessions;
  const { actionQueue } = useSessionScope();
  const unsentCount = useValue(() => countDecisions(actionQueue.actions$.get()));
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListGroup>
        <ListItem
          icon="log-out-outline"
          label="Sign out"
          color="danger"
          accessory={null}
          onPress={unsentCount > 0 ? () => setIsConfirming(true) : signOut}
        />
      </ListGroup>
      {isConfirming && (
        <Sheet title="Sign out?" onClose={() => setIsConfirming(false)}>
          {unsentCount > 0 && (
            <Banner
              tone="warning"
              icon="cloud-upload-outline"
              title={`${formatCount(unsentCount, "change")} not sent yet`}
              description="Unsent changes are lost when you sign out. Stay signed in to send them when you reconnect."
            />
          )}
          <Button label="Stay signed in" onPress={() => setIsConfirming(false)} />
          <Button variant="danger" label="Sign out anyway" onPress={signOut} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  profile: { padding: SPACING.lg },
});
