import ContactFormScreen from "./contact-form.jsx";

export const CONTACT_SCREENS = { ContactForm: ContactFormScreen };
