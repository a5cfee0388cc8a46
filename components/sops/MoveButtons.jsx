import { useI18n } from "../../hooks/useI18n.js";
import IconButton from "../ui/IconButton.jsx";

/** Moves the item `name`, at `index` of `itemCount`, by one position with `onMove(toIndex)`. */
export default function MoveButtons({ name, index, itemCount, onMove }) {
  const { t } = useI18n();
  return (
    <>
      <IconButton
        variant="plain"
        icon="arrow-up"
        label={t("sops.moveUp", { name })}
        isDisabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        variant="plain"
        icon="arrow-down"
        label={t("sops.moveDown", { name })}
        isDisabled={index === itemCount - 1}
        onPress={() => onMove(index + 1)}
      />
    </>
  );
}
