// Routes load lazily, so every persisted store is imported here to be registered before hydration.
import "./attendeeLists";
import "./chronoDefaults";
import "./discoverFilters";
import "./notifications";
import "./preferences";
import "./scanQueue";
import "./session";
import "./tickets";
import "./wizardDraft";

export { hydrateStores, resetStores } from "./persistedStore";
