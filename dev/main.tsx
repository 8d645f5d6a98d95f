import { createRoot } from "react-dom/client";

import { Preview } from "./preview/Preview";
import { startPhone } from "./preview/startPhone";

const phone = await startPhone();

// The panel belongs to the page around this iframe.
const panelContainer = document.createElement("div");
window.parent.document.querySelector("aside")?.replaceChildren(panelContainer);

createRoot(document.getElementById("root")!).render(
  <Preview phone={phone} panelContainer={panelContainer} />,
);
