import { ApiError } from "@/api/errors";

export function throwNotFound(): never {
  throw new ApiError(404, "not_found", "This no longer exists.");
}

export function createFieldError(
  status: number,
  code: string,
  field: string,
  message: string,
): ApiError {
  return new ApiError(status, code, message, { [field]: [message] });
}

export function checkField(isValid: boolean, field: string, message: string): void {
  if (!isValid) throw createFieldError(422, "validation_error", field, message);
}
