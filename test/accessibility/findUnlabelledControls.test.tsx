import { render } from "@testing-library/react-native";
import { Pressable, Switch, Text, TextInput } from "react-native";

import { findUnlabelledControls } from "./findUnlabelledControls";

const onPress = () => {};

test.each([
  ["a button without a name", <Pressable role="button" onPress={onPress} />],
  [
    "a button without a role",
    <Pressable aria-label="Save" onPress={onPress} />,
  ],
  [
    "a button that shows only an icon glyph",
    <Pressable role="button" onPress={onPress}>
      <Text>{"\u{F0415}"}</Text>
    </Pressable>,
  ],
  ["a pressable text without a role", <Text onPress={onPress}>Save</Text>],
  ["a switch without a name", <Switch onValueChange={onPress} />],
  ["a text input with only a placeholder", <TextInput placeholder="Name" />],
])("%s is reported", async (_description, control) => {
  await render(control);

  expect(findUnlabelledControls()).toHaveLength(1);
});

test("a button that is named by its text is not reported", async () => {
  await render(
    <Pressable role="button" onPress={onPress}>
      <Text>Save</Text>
    </Pressable>,
  );

  expect(findUnlabelledControls()).toEqual([]);
});
