import { Lock, UserPlus, Users } from "lucide-react";
import { useState } from "react";
import {
  Banner,
  Button,
  PageHeader,
  SidebarLayout,
  SkeletonRows,
  Stack,
} from "../../ui/index.js";
import { useCurrentMap, useLiveMapState } from "../map-data/index.js";
import { TeamDialog } from "../teams/index.js";
import { AddPeopleDialog, AddTeamDialog } from "./AddDialogs.jsx";
import { InviteSidebar } from "./InviteSidebar.jsx";
import { MemberTable } from "./MemberTable.jsx";
import styles from "./PeoplePage.module.css";
import { useStrings } from "./strings.js";
import { TeamTable } from "./TeamTable.jsx";

/** The People and teams page. */
export function PeoplePage() {
  const t = useStrings();
  const isOwner = useCurrentMap().role === "owner";
  const members = useLiveMapState((state) => state.members);
  const [dialogName, setDialogName] = useState(null);
  const [openTeam, setOpenTeam] = useState(null);
  const closeDialog = () => setDialogName(null);

  return (
    <SidebarLayout sidebar={<InviteSidebar />}>
      <Stack gap="xl" className={styles.page}>
        <PageHeader
          title={t("title")}
          titleElement="h2"
          subtitle={t("subtitle")}
        >
          {isOwner && (
            <Button
              variant="outline"
              icon={Users}
              onClick={() => setDialogName("team")}
            >
              {t("addTeam.title")}
            </Button>
          )}
          {isOwner && (
            <Button icon={UserPlus} onClick={() => setDialogName("people")}>
              {t("addPeople.title")}
            </Button>
          )}
        </PageHeader>
        {!isOwner && <Banner icon={Lock} title={t("ownersOnly")} />}
        {!members && <SkeletonRows />}
        {members && <TeamTable members={members} onOpenTeam={setOpenTeam} />}
        {members && <MemberTable members={members} />}
      </Stack>
      {dialogName === "people" && <AddPeopleDialog onClose={closeDialog} />}
      {dialogName === "team" && (
        <AddTeamDialog onCreate={setOpenTeam} onClose={closeDialog} />
      )}
      {openTeam && (
        <TeamDialog
          teamId={openTeam.teamId}
          teamName={openTeam.name}
          onClose={() => setOpenTeam(null)}
        />
      )}
    </SidebarLayout>
  );
}
