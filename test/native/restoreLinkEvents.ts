import "expo-router/testing-library";

// The router's testing library replaces this with a function that never reports a link.
jest.requireMock("expo-linking").addEventListener =
  jest.requireActual("expo-linking").addEventListener;
