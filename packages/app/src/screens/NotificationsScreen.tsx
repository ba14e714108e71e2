import { ALERT_KINDS } from "@shortbell/shared";
import { AlertKindSettings } from "../components/alerts/AlertKindSettings";
import { AlertTextSettings } from "../components/alerts/AlertTextSettings";
import { PermissionBanner } from "../components/alerts/PermissionBanner";
import { TestAlertSection } from "../components/alerts/TestAlertSection";
import { QueryFallback } from "../components/QueryFallback";
import { usePreferences } from "../hooks/usePreferences";
import { NavigationBar, Screen, ScrollContent } from "../ui/Screen";
import { Section } from "../ui/Section";
import { CardsSkeleton } from "../ui/Skeleton";
import { Text } from "../ui/Text";

export function NotificationsScreen() {
  const { query, preferences, updatePreferences } = usePreferences();
  return (
    <Screen>
      <NavigationBar>
        <Text role="heading" variant="heading">
          Notifications
        </Text>
      </NavigationBar>
      {preferences ? (
        <ScrollContent>
          <PermissionBanner />
          <TestAlertSection />
          <Section
            title="Alert me about"
            footnote="After five unread applicants or stage changes for a job, the rest arrive as one silent summary. Finished interviews always arrive one by one."
          >
            {ALERT_KINDS.map((kind) => (
              <AlertKindSettings
                key={kind}
                kind={kind}
                preferences={preferences}
                onChange={updatePreferences}
              />
            ))}
          </Section>
          <AlertTextSettings
            selectedMode={preferences.text}
            onSelect={(text) => updatePreferences({ text })}
          />
        </ScrollContent>
      ) : (
        <QueryFallback query={query} subject="your settings" skeleton={<CardsSkeleton />} />
      )}
    </Screen>
  );
}
