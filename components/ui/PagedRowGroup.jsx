import { Fragment, useState } from "react";
import { View } from "react-native";

import { useI18n } from "../../hooks/useI18n.js";
import Button from "./Button.jsx";
import RowGroup from "./RowGroup.jsx";
import Text from "./Text.jsx";

const PAGE_SIZE = 20;

/** A `RowGroup` inside a scrolling screen, which renders further `items` on request. */
export default function PagedRowGroup({ items, renderItem, initialCount = 5, emptyText }) {
  const { t } = useI18n();
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const hiddenCount = items.length - visibleCount;
  if (items.length === 0) return emptyText ? <Text color="muted">{emptyText}</Text> : null;
  return (
    <View>
      <RowGroup>
        {items.slice(0, visibleCount).map((item) => (
          <Fragment key={item.id}>{renderItem(item)}</Fragment>
        ))}
      </RowGroup>
      {hiddenCount > 0 && (
        <Button
          variant="link"
          label={t("common.showMore", { total: hiddenCount })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}
