import SopEditorScreen from "./sop-editor.jsx";
import SopGalleryScreen from "./sop-gallery.jsx";
import SopImageScreen from "./sop-image.jsx";
import SopListScreen from "./sop-list.jsx";
import SopScreen from "./sop.jsx";

export const SOP_SCREENS = {
  Sops: SopListScreen,
  Sop: SopScreen,
  SopEditor: SopEditorScreen,
  SopGallery: SopGalleryScreen,
  SopImage: SopImageScreen,
};
