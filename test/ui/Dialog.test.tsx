import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { screen } from "@testing-library/react-native";
import { useState } from "react";

import { Button } from "../../src/ui/Button";
import { Dialog } from "../../src/ui/Dialog";
import { getButton, pressButton, pressButtons } from "../support/controls";
import { renderWithTheme } from "./renderWithTheme";

const Stack = createNativeStackNavigator();

function FirstScreen({ navigation }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <Dialog
        visible={isOpen}
        title="Question"
        actions={[
          { label: "Close", onPress: () => setIsOpen(false) },
          { label: "Next", onPress: () => navigation.navigate("Second") },
        ]}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  );
}

function SecondScreen({ navigation }) {
  return <Button label="Back" onPress={navigation.goBack} />;
}

beforeEach(() =>
  renderWithTheme(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="First" component={FirstScreen} />
      <Stack.Screen name="Second" component={SecondScreen} />
    </Stack.Navigator>,
  ),
);

test("an open dialog hides the screen's controls from VoiceOver", async () => {
  await pressButton("Open");

  expect(screen.queryByRole("button", { name: "Open" })).toBeNull();
});

test("closing a dialog makes the screen accessible again", async () => {
  await pressButtons("Open", "Close");

  expect(getButton("Open")).toBeOnTheScreen();
});

test("the dialog of a covered screen is not shown", async () => {
  await pressButtons("Open", "Next");

  expect(screen.queryByText("Question")).toBeNull();
});

test("the dialog returns with its screen", async () => {
  await pressButtons("Open", "Next", "Back");

  expect(screen.getByText("Question")).toBeOnTheScreen();
});
