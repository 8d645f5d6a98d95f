// Must be first: it defines crypto.getRandomValues, which uuid needs.
import "react-native-get-random-values";

import notifee from "@notifee/react-native";
import { AppRegistry } from "react-native";

import { name as appName } from "./app.json";
import { App } from "./src/app/App";
import { createIosDependencies } from "./src/ios/createIosDependencies";

// Notifee requires a background handler. It has no work to do, because the app
// derives what happened from the clock when it returns to the foreground.
notifee.onBackgroundEvent(async () => {});

const dependencies = createIosDependencies();

function Root() {
  return <App dependencies={dependencies} />;
}

AppRegistry.registerComponent(appName, () => Root);
