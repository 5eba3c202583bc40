import { SidebarLayout } from "../../ui/index.js";
import { ViewerMap } from "./ViewerMap.jsx";
import { ViewerSidebar } from "./ViewerSidebar.jsx";

/** The Map page. It composes the other features and has no logic of its own. */
export function ViewerPage() {
  return (
    <SidebarLayout sidebar={<ViewerSidebar />}>
      <ViewerMap />
    </SidebarLayout>
  );
}
