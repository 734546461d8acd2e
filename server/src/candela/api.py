"""The HTTP application's routes and conventions, independent of any configuration."""

from typing import Any

from apiflask import APIFlask
from flask import Response
from flask.json.provider import DefaultJSONProvider
from flask.typing import ResponseReturnValue

from candela.database import session
from candela.error_handlers import register_error_handlers
from candela.features import import_feature_modules

MAX_BODY_BYTES = 4 * 1024 * 1024


class JsonProvider(DefaultJSONProvider):
    # Extra specs are shown in the order in which they were entered.
    sort_keys = False

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        try:
            return super().loads(s, **kwargs)
        except RecursionError:
            # Flask answers a ValueError with 400.
            raise ValueError("The JSON document is nested too deeply") from None


class Api(APIFlask):
    json_provider_class = JsonProvider

    def dispatch_request(self) -> ResponseReturnValue:
        """Run the view in one transaction. An exception leaves it to be rolled back."""
        reply = super().dispatch_request()
        session.commit()
        return reply


def create_api() -> Api:
    api = Api(
        "candela",
        title="Candela API",
        version="1.0.0",
        spec_path=None,
        docs_path=None,
        static_folder=None,  # type: ignore[arg-type]
    )
    api.config.update(MAX_CONTENT_LENGTH=MAX_BODY_BYTES, OPENAPI_VERSION="3.1.0")
    register_error_handlers(api)
    api.after_request(_set_default_headers)
    import_feature_modules("models")
    for routes in import_feature_modules("routes"):
        api.register_blueprint(routes.blueprint)
    return api


def _set_default_headers(response: Response) -> Response:
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers.setdefault("X-Content-Type-Options", "nosniff")
    return response
