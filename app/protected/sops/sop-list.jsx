import { useDeferredValue, useMemo, useState } from "react";

import SopActions from "../../../components/sops/SopActions.jsx";
import SopRow from "../../../components/sops/SopRow.jsx";
import EmptyState from "../../../components/ui/EmptyState.jsx";
import FloatingButton from "../../../components/ui/FloatingButton.jsx";
import ItemList from "../../../components/ui/ItemList.jsx";
import NoMatchState from "../../../components/ui/NoMatchState.jsx";
import Screen from "../../../components/ui/Screen.jsx";
import SearchField from "../../../components/ui/SearchField.jsx";
import Sheet from "../../../components/ui/Sheet.jsx";
import StackHeader from "../../../components/ui/StackHeader.jsx";
import { useI18n } from "../../../hooks/useI18n.js";
import { useStore } from "../../../hooks/useStore.js";
import { getSopTitle } from "../../../lib/sops/labels.js";
import { searchSops, selectSops } from "../../../lib/sops/selectors.js";

export default function SopListScreen({ navigation }) {
  const { t } = useI18n();
  const [query, setQuery] = useState("");
  const [selectedSop, setSelectedSop] = useState(null);
  const deferredQuery = useDeferredValue(query);
  const sops = useStore(selectSops);
  const matches = useMemo(() => searchSops(sops, deferredQuery), [sops, deferredQuery]);
  const closeActions = () => setSelectedSop(null);

  return (
    <Screen>
      <StackHeader title={t("sops.title")}>
        {sops.length > 0 && (
          <SearchField label={t("sops.search")} value={query} onChange={setQuery} />
        )}
      </StackHeader>
      <ItemList
        isGrouped
        items={matches}
        renderItem={(sop) => (
          <SopRow
            sop={sop}
            onPress={() => navigation.navigate("Sop", { sopId: sop.id })}
            onShowActions={() => setSelectedSop(sop)}
          />
        )}
        emptyState={
          sops.length > 0 ? (
            <NoMatchState onReset={() => setQuery("")} />
          ) : (
            <EmptyState
              icon="book-open"
              title={t("sops.emptyTitle")}
              message={t("sops.emptyMessage")}
            />
          )
        }
      />
      <FloatingButton label={t("sops.new")} onPress={() => navigation.navigate("SopEditor")} />
      {selectedSop && (
        <Sheet title={getSopTitle(t, selectedSop)} onClose={closeActions}>
          <SopActions sop={selectedSop} onDuplicated={closeActions} onDeleted={closeActions} />
        </Sheet>
      )}
    </Screen>
  );
}
