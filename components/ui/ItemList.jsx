import { FlashList } from "@shopify/flash-list";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useContentStyle } from "../../hooks/useContentStyle.js";
import { useRefresh } from "../../hooks/useRefresh.js";
import { FLOATING_BUTTON_CLEARANCE } from "./FloatingButton.jsx";
import GroupedRow from "./GroupedRow.jsx";

// FlashList otherwise keeps the old first row in view, which hides a row added above it.
const SCROLL_ANCHORING = { disabled: true };

function getItemId(item) {
  return item.id;
}

/** A virtualized list with pull-to-refresh. `isGrouped` draws grey rows split by hairlines. */
export default function ItemList({ items, renderItem, emptyState, isGrouped, ...props }) {
  const contentStyle = useContentStyle();
  const insets = useSafeAreaInsets();
  const refresh = useRefresh();

  function renderRow({ item, index }) {
    if (!isGrouped) return renderItem(item, index);
    return (
      <GroupedRow index={index} rowCount={items.length}>
        {renderItem(item, index)}
      </GroupedRow>
    );
  }

  return (
    <FlashList
      data={items}
      renderItem={renderRow}
      keyExtractor={getItemId}
      ListEmptyComponent={emptyState}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        ...contentStyle,
        paddingBottom: FLOATING_BUTTON_CLEARANCE + insets.bottom,
      }}
      {...refresh}
      {...props}
    />
  );
}
