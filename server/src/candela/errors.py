"""The errors that services raise. `error_handlers` turns them into replies."""


class ApiError(Exception):
    """An expected refusal. `message` is shown to the user, beside `field` when one is named."""

    status_code = 400

    def __init__(self, code: str, message: str, *, field: str | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.details = {field: [message]} if field else None


class UnauthorizedError(ApiError):
    status_code = 401

    def __init__(self, code: str = "unauthorized", message: str = "Please sign in again.") -> None:
        super().__init__(code, message)


class ForbiddenError(ApiError):
    status_code = 403

    def __init__(
        self, code: str = "forbidden", message: str = "You don't have access to this."
    ) -> None:
        super().__init__(code, message)


class NotFoundError(ApiError):
    status_code = 404

    def __init__(self, code: str = "not_found", message: str = "This could not be found.") -> None:
        super().__init__(code, message)


class ConflictError(ApiError):
    status_code = 409


class TooLargeError(ApiError):
    status_code = 413

    def __init__(self, message: str) -> None:
        super().__init__("too_large", message)


class InvalidInputError(ApiError):
    status_code = 422
