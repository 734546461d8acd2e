"""Gives every failure the reply shape `{code, message, details?}`."""

import logging
from typing import Any

from apiflask import APIFlask, HTTPError
from flask import Response, jsonify
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from candela.errors import ApiError
from candela.schemas import Schema

logger = logging.getLogger(__name__)

CODES_AND_MESSAGES = {
    400: ("bad_request", "The request could not be read."),
    401: ("unauthorized", "Please sign in again."),
    403: ("forbidden", "You don't have access to this."),
    404: ("not_found", "This could not be found."),
    405: ("method_not_allowed", "This action is not supported."),
    413: ("too_large", "This is too large to send."),
    422: ("validation_error", "Some details are not valid."),
    429: ("rate_limited", "Too many attempts. Wait a few minutes and try again."),
    500: ("internal_error", "Something went wrong on the server. Try again."),
    503: ("unavailable", "The server is unavailable. Try again shortly."),
}


class ErrorReply(Schema):
    code: str
    message: str
    details: dict[str, list[str]] | None = None


def register_error_handlers(app: APIFlask) -> None:
    app.config["HTTP_ERROR_SCHEMA"] = ErrorReply.model_json_schema()
    app.config["VALIDATION_ERROR_SCHEMA"] = ErrorReply.model_json_schema()
    app.error_processor(_handle_http_error)
    app.register_error_handler(ApiError, _handle_api_error)
    app.register_error_handler(OperationalError, _handle_database_outage)
    app.register_error_handler(PoolTimeoutError, _handle_database_outage)


def _build_response(status_code: int, code: str, message: str, details: Any = None) -> Response:
    response = jsonify(code=code, message=message, **({"details": details} if details else {}))
    response.status_code = status_code
    return response


def _handle_api_error(error: ApiError) -> Response:
    return _build_response(error.status_code, error.code, error.message, error.details)


def _handle_http_error(error: HTTPError) -> Response:
    code, message = CODES_AND_MESSAGES.get(error.status_code, CODES_AND_MESSAGES[400])
    # APIFlask nests field errors under their location, such as "json" or "query".
    details = next(iter(error.detail.values()), None) if isinstance(error.detail, dict) else None
    response = _build_response(error.status_code, code, message, details)
    response.headers.extend(error.headers)
    return response


def _handle_database_outage(error: Exception) -> Response:
    logger.warning("The database is unavailable: %s", str(error).partition("\n")[0])
    return _build_response(503, *CODES_AND_MESSAGES[503])
