"""Route decorators that require a bearer token, and the caller that they identify."""

from collections.abc import Callable
from functools import wraps
from typing import Any, TypeVar, cast

from apiflask import APIBlueprint, HTTPTokenAuth

from candela.auth.sessions import Principal, authenticate_token
from candela.errors import ForbiddenError
from candela.team.models import User

View = TypeVar("View", bound=Callable[..., Any])

_bearer_auth = HTTPTokenAuth()
_bearer_auth.verify_token(lambda token: authenticate_token(token or "", "access"))
# APIFlask offers this decorator, which also documents the route's security, only as a method.
_require_token = APIBlueprint("guards", __name__).auth_required(_bearer_auth)


def require_member(view: View) -> View:
    """Admit any active, signed-in user."""
    return _require_token(view)


def require_admin(view: View) -> View:
    @wraps(view)
    def call_view(*args: Any, **kwargs: Any) -> Any:
        if not get_current_user().is_admin:
            raise ForbiddenError(message="Only an admin can do this.")
        return view(*args, **kwargs)

    return require_member(cast(View, call_view))


def get_principal() -> Principal:
    return cast(Principal, _bearer_auth.current_user)


def get_current_user() -> User:
    return get_principal().user
