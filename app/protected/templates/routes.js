import TemplateEditorScreen from "./template-editor.jsx";
import TemplateListScreen from "./template-list.jsx";

export const TEMPLATE_SCREENS = { Templates: TemplateListScreen, Template: TemplateEditorScreen };
