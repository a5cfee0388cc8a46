import { object, string } from "yup";

import { defineEmail, REQUIRED } from "../forms/fields.js";

export const MIN_PASSWORD_LENGTH = 8;

export const passwordResetSchema = object({ email: defineEmail().required(REQUIRED) });

export const signInSchema = passwordResetSchema.shape({ password: string().required(REQUIRED) });

export const signUpSchema = passwordResetSchema.shape({
  password: string().min(MIN_PASSWORD_LENGTH, {
    code: "passwordTooShort",
    values: { min: MIN_PASSWORD_LENGTH },
  }),
});

/** The field under which each refusal of the auth service is shown. */
export const AUTH_ERROR_FIELDS = {
  emailInUse: "email",
  invalidEmail: "email",
  accountDisabled: "email",
  wrongCredentials: "password",
  weakPassword: "password",
};

/** `word` is what the user must type, in capitals. Case and surrounding spaces do not matter. */
export function buildDeletionSchema(word) {
  return object({
    confirmation: string()
      .trim()
      .uppercase()
      .oneOf([word], { code: "confirmationMismatch", values: { word } }),
    password: string().required(REQUIRED),
  });
}
