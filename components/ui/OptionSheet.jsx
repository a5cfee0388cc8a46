import { useState } from "react";

import { useI18n } from "../../hooks/useI18n.js";
import { createMatcher, normalizeText } from "../../lib/search.js";
import Icon from "./Icon.jsx";
import ListRow from "./ListRow.jsx";
import RowGroup from "./RowGroup.jsx";
import SearchField from "./SearchField.jsx";
import Sheet from "./Sheet.jsx";
import Text from "./Text.jsx";

const MIN_SEARCHABLE_COUNT = 13;
const MAX_VISIBLE_COUNT = 30;

function filterOptions(options, query) {
  if (query.trim() === "") return options;
  const isMatch = createMatcher(query);
  return options.filter((option) => isMatch(option.searchText ?? normalizeText(option.label)));
}

/**
 * Lists `{ value, label, subtitle, searchText }` options, with a search field when they are many.
 * `renderAction(query)` adds a control under that field, such as one that creates the option.
 */
export default function OptionSheet({
  title,
  searchLabel,
  options,
  value,
  renderAction,
  onSelect,
  onClose,
}) {
  const { t } = useI18n();
  const [query, setQuery] = useState("");
  const isSearchable = options.length >= MIN_SEARCHABLE_COUNT || Boolean(renderAction);
  const matches = filterOptions(options, query);
  const hiddenCount = matches.length - MAX_VISIBLE_COUNT;

  return (
    <Sheet title={title} isFullHeight={isSearchable} onClose={onClose}>
      {isSearchable && (
        <SearchField
          label={searchLabel ?? t("common.search")}
          value={query}
          onChange={setQuery}
          autoFocus
        />
      )}
      {renderAction?.(query.trim())}
      <RowGroup>
        {matches.slice(0, MAX_VISIBLE_COUNT).map((option) => (
          <ListRow
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            label={option.label}
            title={option.label}
            subtitle={option.subtitle}
            trailing={option.value === value && <Icon name="check" color="accent" />}
            onPress={() => onSelect(option.value)}
          />
        ))}
      </RowGroup>
      {hiddenCount > 0 && (
        <Text color="muted">{t("common.moreResults", { count: hiddenCount })}</Text>
      )}
      {matches.length === 0 && !renderAction && <Text color="muted">{t("common.noMatch")}</Text>}
    </Sheet>
  );
}
