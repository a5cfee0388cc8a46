import { useDeferredValue, useState } from "react";

import DocumentRow from "../../../components/documents/DocumentRow.jsx";
import OutstandingBadges from "../../../components/documents/OutstandingBadges.jsx";
import ChoiceField from "../../../components/ui/ChoiceField.jsx";
import EmptyState from "../../../components/ui/EmptyState.jsx";
import FloatingButton from "../../../components/ui/FloatingButton.jsx";
import ItemList from "../../../components/ui/ItemList.jsx";
import NoMatchState from "../../../components/ui/NoMatchState.jsx";
import Screen from "../../../components/ui/Screen.jsx";
import SearchField from "../../../components/ui/SearchField.jsx";
import Segments from "../../../components/ui/Segments.jsx";
import TabHeader from "../../../components/ui/TabHeader.jsx";
import { useI18n } from "../../../hooks/useI18n.js";
import { useStore } from "../../../hooks/useStore.js";
import { useToday } from "../../../hooks/useToday.js";
import { selectDocumentList, STATUS_FILTERS } from "../../../lib/documents/selectors.js";

/** The segment and the filter are route parameters, so that other screens can open a given list. */
export default function DocumentListScreen({ navigation, route }) {
  const { type = "quote", status = "all" } = route.params ?? {};
  const { t, buildOptions } = useI18n();
  const today = useToday();
  const [query, setQuery] = useState("");
  const documents = useStore(selectDocumentList, type, status, useDeferredValue(query), today);

  function handleReset() {
    setQuery("");
    navigation.setParams({ status: "all" });
  }

  return (
    <Screen>
      <TabHeader overline={t("documentList.overline")} title={t("common.tabs.Documents.full")}>
        <OutstandingBadges today={today} />
        <Segments
          options={buildOptions("documentList.segments", ["quote", "invoice"])}
          value={type}
          onChange={(value) => navigation.setParams({ type: value, status: "all" })}
        />
        <SearchField label={t("documentList.search")} value={query} onChange={setQuery} />
        <ChoiceField
          key={type}
          isScrollable
          accessibilityLabel={t("documentList.statusFilter")}
          options={buildOptions(`documentList.filters.${type}`, STATUS_FILTERS[type])}
          value={status}
          onChange={(value) => navigation.setParams({ status: value })}
        />
      </TabHeader>
      <ItemList
        key={`${type}/${status}`}
        isGrouped
        items={documents}
        renderItem={({ id }) => <DocumentRow documentId={id} today={today} />}
        emptyState={
          status === "all" && query === "" ? (
            <EmptyState
              icon="file-text"
              title={t(`documentList.empty.${type}.title`)}
              message={t(`documentList.empty.${type}.message`)}
            />
          ) : (
            <NoMatchState onReset={handleReset} />
          )
        }
      />
      <FloatingButton
        label={t(`documents.new.${type}`)}
        onPress={() => navigation.navigate("Document", { type })}
      />
    </Screen>
  );
}
