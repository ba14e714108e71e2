import { credentialsSchema } from "@shortbell/shared";
import { useState } from "react";
import { z } from "zod";
import { ApiError } from "../ports";
import { logFailure } from "../state/tasks";
import { useIsOnline, useRuntime } from "./useRuntime";

export function useSignInForm() {
  const { sessions } = useRuntime();
  const isOnline = useIsOnline();
  const [email, setEmail] = useState("");
  const [password, setPassword] = useState("");
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [submitError, setSubmitError] = useState<string | null>(null);

  const validation = credentialsSchema.safeParse({ email, password });
  const fieldErrors =
    hasSubmitted && validation.error ? z.flattenError(validation.error).fieldErrors : {};

  function submitForm() {
    setHasSubmitted(true);
    if (!validation.success || !isOnline || isSubmitting) return;
    setSubmitError(null);
    setIsSubmitting(true);
    sessions.signIn(validation.data).catch((error: unknown) => {
      logFailure("sign-in", error);
      setSubmitError(describeSignInError(error));
      setIsSubmitting(false);
    });
  }

  return {
    emailField: {
      value: email,
      onChangeText: setEmail,
      error: fieldErrors.email && "Enter a valid email address.",
    },
    passwordField: {
      value: password,
      onChangeText: setPassword,
      error:
        fieldErrors.password && (password ? "This password is too long." : "Enter your password."),
    },
    isSubmitting,
    submitError,
    submitForm,
  };
}

function describeSignInError(error: unknown): string {
  if (!(error instanceof ApiError)) return "This phone could not store your sign-in. Try again.";
  switch (error.status) {
    case 404:
      return "No hiring-manager account found; set one up on the web.";
    case 401:
      return "Wrong password. Try again, or reset it on the web.";
    case 429:
      return "Too many attempts. Try again in 15 minutes.";
    case null:
      return "Cannot reach Shortbell. Check your connection and try again.";
    default:
      return "Shortbell had a problem. Try again in a moment.";
  }
}
