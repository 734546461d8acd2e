from collections.abc import Callable
from functools import wraps
from typing import Any, TypeVar, cast

from flask import request

from candela.database import session
from candela.errors import TooLargeError

View = TypeVar("View", bound=Callable[..., Any])

MEGABYTE = 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 64 * 1024


def limit_upload(max_bytes: int) -> Callable[[View], View]:
    """Raise a route's body limit. Apply it below the auth decorator and above `@input`."""

    def decorate_view(view: View) -> View:
        @wraps(view)
        def call_view(*args: Any, **kwargs: Any) -> Any:
            request.max_content_length = max_bytes + MULTIPART_OVERHEAD_BYTES
            if (request.content_length or 0) > request.max_content_length:
                raise TooLargeError(f"This upload is over the {max_bytes // MEGABYTE} MB limit.")
            # Authentication checked out a connection; a slow upload must not hold it.
            session.commit()
            return view(*args, **kwargs)

        return cast(View, call_view)

    return decorate_view
