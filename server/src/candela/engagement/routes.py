from contextlib import suppress
from uuid import UUID

from apiflask import APIBlueprint
from flask import redirect, request
from flask_limiter.util import get_remote_address
from werkzeug import Response

from candela.auth.guards import get_current_user, require_member
from candela.auth.ownership import get_readable
from candela.engagement import activity, responses, service, visits
from candela.engagement.schemas import (
    ActivityList,
    Engagement,
    FollowUpList,
    ResponseInput,
    ShareEvent,
)
from candela.errors import ConflictError, ForbiddenError, NotFoundError
from candela.quotations.models import Quotation
from candela.quotations.schemas import ClientResponse
from candela.rate_limits import limiter
from candela.sharing.links import find_active_link, get_link_url
from candela.sharing.models import ShareLink
from candela.sharing.preview import is_preview_browser

# Holds an event that reports all 500 items of a quotation.
MAX_BODY_BYTES = 48 * 1024
EVENT_RATE_LIMIT = "600/minute"
RESPONSE_RATE_LIMIT = "10/minute;50/day"

blueprint = APIBlueprint("engagement", __name__)


@blueprint.before_request
def limit_body_size() -> None:
    request.max_content_length = MAX_BODY_BYTES


def get_link_key() -> str:
    return str((request.view_args or {})["token"])


def get_link_and_address_key() -> str:
    return f"{get_link_key()}/{get_remote_address()}"


def get_active_link(token: str) -> ShareLink:
    link = find_active_link(token)
    if link is None:
        raise NotFoundError()
    return link


@blueprint.post("/s/<token>/events")
@limiter.limit(EVENT_RATE_LIMIT, key_func=get_link_and_address_key)
@blueprint.input(ShareEvent, arg_name="event")
@blueprint.output({}, status_code=204)
def record_event(token: str, event: ShareEvent) -> None:
    link = get_active_link(token)
    if not is_preview_browser():
        visits.record_event(link, event)


@blueprint.post("/s/<token>/response")
@limiter.limit(RESPONSE_RATE_LIMIT, key_func=get_link_key)
@blueprint.input(ResponseInput, location="json_or_form", arg_name="body")
@blueprint.output(ClientResponse)
def record_response(token: str, body: ResponseInput) -> ClientResponse | Response:
    """A form post, from a page without JavaScript, is redirected to the page."""
    link = get_active_link(token)
    if link.quotation_id is None:
        raise NotFoundError()
    if is_preview_browser():
        raise ForbiddenError(message="This is a preview. Only your client can respond.")
    if request.is_json:
        return responses.record_response(link.quotation_id, body)
    # After a conflict the page shows the current version, or why it cannot be accepted.
    with suppress(ConflictError):
        responses.record_response(link.quotation_id, body)
    return redirect(get_link_url(token), 303)


@blueprint.get("/engagement/<uuid:quotation_id>")
@require_member
@blueprint.output(Engagement)
def get_engagement(quotation_id: UUID) -> Engagement:
    return service.get_engagement(get_readable(Quotation, quotation_id, get_current_user()))


@blueprint.get("/activity")
@require_member
@blueprint.output(ActivityList)
def list_activity() -> ActivityList:
    return ActivityList(activity.list_activity(get_current_user().id))


@blueprint.get("/follow-ups")
@require_member
@blueprint.output(FollowUpList)
def list_follow_ups() -> FollowUpList:
    return FollowUpList(service.list_follow_ups(get_current_user().id))
