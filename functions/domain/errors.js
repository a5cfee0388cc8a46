/** A refusal that the user can act on. Screens translate `code`, interpolating `values`. */
export class BusinessRuleError extends Error {
  constructor(code, values = {}) {
    super(`Business rule violated: ${code} ${JSON.stringify(values)}`);
    this.name = "BusinessRuleError";
    this.code = code;
    this.values = values;
  }
}

/** Throws a `BusinessRuleError` with `code` and `values` unless `condition` is truthy. */
export function assertRule(condition, code, values) {
  if (!condition) throw new BusinessRuleError(code, values);
}
