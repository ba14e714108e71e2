import { useValue } from "@legendapp/state/react";
import { useRef, useState } from "react";
import type { TextInput } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { StyleSheet } from "react-native-unistyles";
import { useIsOnline, useRuntime } from "../hooks/useRuntime";
import { useSignInForm } from "../hooks/useSignInForm";
import { Banner } from "../ui/Banner";
import { Button, IconButton } from "../ui/Button";
import { Column } from "../ui/Layout";
import { Logo } from "../ui/Logo";
import { Screen } from "../ui/Screen";
import { Text } from "../ui/Text";
import { TextField } from "../ui/TextField";
import { SPACING } from "../ui/tokens";

/** Keeps the Sign in button visible between the password field and the keyboard. */
const KEYBOARD_CLEARANCE = 120;

export function SignInScreen() {
  const { emailField, passwordField, isSubmitting, submitError, submitForm } = useSignInForm();
  const isOnline = useIsOnline();
  const passwordRef = useRef<TextInput>(null);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);

  return (
    <Screen>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
      >
        <Column gap="lg" style={styles.form}>
          <Logo size={64} />
          <Column style={styles.heading}>
            <Text role="heading" variant="display">
              Shortbell
            </Text>
            <Text color="secondaryText">
              Know the moment someone applies or finishes an interview.
            </Text>
          </Column>
          <SessionNotices />
          <TextField
            label="Email"
            inputMode="email"
            autoComplete="username"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => passwordRef.current?.focus()}
            {...emailField}
          />
          <TextField
            ref={passwordRef}
            label="Password"
            autoComplete="current-password"
            autoCapitalize="none"
            autoCorrect={false}
            secureTextEntry={!isPasswordVisible}
            returnKeyType="go"
            onSubmitEditing={submitForm}
            accessory={
              <IconButton
                label={isPasswordVisible ? "Hide password" : "Show password"}
                icon={isPasswordVisible ? "eye-off-outline" : "eye-outline"}
                color="secondaryText"
                onPress={() => setIsPasswordVisible(!isPasswordVisible)}
              />
            }
            {...passwordField}
          />
          {submitError !== null && (
            <Banner tone="danger" icon="alert-circle-outline" title={submitError} />
          )}
          <Button
            label="Sign in"
            disabled={!isOnline}
            isBusy={isSubmitting}
            onPress={submitForm}
            style={styles.submitButton}
          />
          <Text variant="caption" color="tertiaryText" style={styles.hint}>
            Use your hiring-manager account from the web.
          </Text>
        </Column>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

function SessionNotices() {
  const { sessions } = useRuntime();
  const isOnline = useIsOnline();
  const hasExpired = useValue(sessions.status$) === "expired";
  const isSignOutDelayed = useValue(sessions.isSignOutDelayed$);
  return (
    <>
      {!isOnline && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          title="You are offline"
          description="Connect to sign in."
        />
      )}
      {hasExpired && (
        <Banner
          tone="info"
          icon="time-outline"
          title="Your session has ended"
          description="Sign in again. Changes that were not sent yet are kept."
        />
      )}
      {isSignOutDelayed && (
        <Banner
          tone="info"
          icon="log-out-outline"
          title="Signed out on this phone"
          description="Open Shortbell once you are back online to finish. Until then, an alert may still arrive."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create((_theme, runtime) => ({
  form: {
    paddingHorizontal: SPACING.xl,
    paddingTop: runtime.screen.height * 0.09,
    paddingBottom: runtime.insets.bottom + SPACING.xl,
  },
  heading: { marginBottom: SPACING.sm },
  submitButton: { minHeight: 52, marginTop: SPACING.sm },
  hint: { textAlign: "center" },
}));
