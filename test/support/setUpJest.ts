import { format } from "node:util";

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

const consoleMessages: string[] = [];

// Throwing from the console method would be swallowed by the caller's error
// handling, so the messages are checked after the test.
function recordMessage(...parameters: unknown[]): void {
  consoleMessages.push(format(...parameters));
}

console.error = recordMessage;
console.warn = recordMessage;

afterEach(() => {
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n${messages.join("\n\n")}`);
  }
});
