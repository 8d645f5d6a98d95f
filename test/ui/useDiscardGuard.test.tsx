import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { screen } from "@testing-library/react-native";

import { Button } from "../../src/ui/Button";
import { StackScreen } from "../../src/ui/StackScreen";
import { useDiscardGuard } from "../../src/ui/useDiscardGuard";
import { getButton, pressButton } from "../support/controls";
import { renderWithTheme } from "./renderWithTheme";

const Stack = createNativeStackNavigator();

function ListScreen({ navigation }) {
  return <Button label="Edit" onPress={() => navigation.navigate("Editor")} />;
}

function EditorScreen({ navigation }) {
  const { discardDialog, leaveScreen } = useDiscardGuard(true);
  return (
    <StackScreen
      title="Editor"
      backVariant="cancel"
      onBack={navigation.goBack}
      action={{ label: "Save", onPress: leaveScreen }}
    >
      {discardDialog}
    </StackScreen>
  );
}

beforeEach(async () => {
  await renderWithTheme(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="List" component={ListScreen} />
      <Stack.Screen name="Editor" component={EditorScreen} />
    </Stack.Navigator>,
  );
  await pressButton("Edit");
});

test("Keep editing stays on an edited form", async () => {
  await pressButton("Cancel");
  await pressButton("Keep editing");

  expect(screen.getByText("Editor")).toBeOnTheScreen();
});

test("Discard leaves an edited form", async () => {
  await pressButton("Cancel");
  await pressButton("Discard");

  expect(screen.queryByText("Editor")).not.toBeOnTheScreen();
});

test("saving leaves without a confirmation", async () => {
  await pressButton("Save");

  expect(getButton("Edit")).toBeOnTheScreen();
});
