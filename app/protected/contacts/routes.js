import ContactFormScreen from "./contact-form.jsx";
import ContactScreen from "./contact.jsx";

export const CONTACT_SCREENS = { Contact: ContactScreen, ContactForm: ContactFormScreen };
