"""The public routes that a client's browser reads. None of them records a visit."""

from apiflask import APIBlueprint
from flask import jsonify, redirect, request
from werkzeug import Response

from candela.company.models import Company
from candela.errors import NotFoundError
from candela.sharing.links import find_link, get_link_path
from candela.sharing.models import ShareLink
from candela.sharing.pages.assets import get_assets_version, load_assets
from candela.sharing.pages.card import render_card_image
from candela.sharing.pages.contact import build_contact
from candela.sharing.pages.lookbook import LookbookPage, build_lookbook_page
from candela.sharing.pages.queries import load_link_and_company
from candela.sharing.pages.quotation import (
    QuotationPage,
    build_quotation_page,
    compute_fingerprint,
)
from candela.sharing.pages.rendering import render_page
from candela.sharing.preview import is_preview_browser, mark_preview_browser, redeem_preview_token

SECURITY_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; script-src 'self'; style-src 'self'; img-src 'self'; "
        "font-src 'self'; connect-src 'self'; form-action 'self'; base-uri 'none'; "
        "frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex, nofollow",
}

blueprint = APIBlueprint("pages", __name__, url_prefix="/s", enable_openapi=False)


@blueprint.after_request
def add_headers(response: Response) -> Response:
    response.headers.update(SECURITY_HEADERS)
    response.headers.setdefault("Cache-Control", "private, no-cache")
    return response


@blueprint.get("/", defaults={"token": ""})
@blueprint.get("/<token>")
def show_page(token: str) -> Response:
    link, company = load_link_and_company(token)
    member = (link.quotation or link).owner if link else None
    page = _build_page(link, company)
    html = render_page(
        page.template_name if page else "unavailable.html",
        page=page,
        title=page.title if page else "This link isn’t available",
        card=page.card if page else None,
        link_path=get_link_path(token) if page else None,
        company=company,
        contact=build_contact(member, company),
        is_preview=page is not None and is_preview_browser(),
    )
    return Response(html, status=200 if page else 404, mimetype="text/html")


@blueprint.get("/<token>/status")
def get_status(token: str) -> Response:
    link, company = load_link_and_company(token)
    if link is None or link.revoked_at is not None or link.quotation is None:
        raise NotFoundError()
    return jsonify(fingerprint=compute_fingerprint(link.quotation, company))


@blueprint.get("/<token>/card.jpg")
def get_card_image(token: str) -> Response:
    page = _build_page(*load_link_and_company(token))
    if page is None:
        raise NotFoundError()
    return Response(render_card_image(page.card.tile_urls), mimetype="image/jpeg")


@blueprint.get("/<token>/preview/<preview_token>")
def open_preview(token: str, preview_token: str) -> Response:
    """Redirect to the plain link, so the address that the member may copy is the client's."""
    link = find_link(token)
    response = redirect(get_link_path(link.token if link else ""), code=303)
    if link and request.method == "GET" and redeem_preview_token(link, preview_token):
        mark_preview_browser(response)
    return response


@blueprint.get("/assets/<version>/<path:path>")
def get_asset(version: str, path: str) -> Response:
    asset = load_assets().get(path)
    if asset is None:
        raise NotFoundError()
    response = Response(asset.content, mimetype=asset.mime_type)
    # During an upgrade, a page may ask this process for the assets of another release.
    if version == get_assets_version():
        response.headers["Cache-Control"] = "public, max-age=31536000, immutable"
    return response


def _build_page(link: ShareLink | None, company: Company) -> QuotationPage | LookbookPage | None:
    if link is None or link.revoked_at is not None:
        return None
    if link.quotation is not None:
        return build_quotation_page(link.token, link.quotation, company)
    return build_lookbook_page(link, company)
