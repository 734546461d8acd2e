from apiflask import APIBlueprint

from candela.auth.guards import get_current_user, require_member
from candela.sharing import service
from candela.sharing.links import get_link_url
from candela.sharing.pages import routes as page_routes
from candela.sharing.preview import create_preview_url
from candela.sharing.schemas import (
    LookbookLink,
    LookbookLinkPage,
    LookbookLinkQuery,
    PreviewLink,
    SharedLink,
    ShareLookbookRequest,
    ShareQuotationRequest,
)

blueprint = APIBlueprint("sharing", __name__)
blueprint.register_blueprint(page_routes.blueprint)


@blueprint.post("/share/quote")
@require_member
@blueprint.input(ShareQuotationRequest, arg_name="body")
@blueprint.output(SharedLink)
def share_quotation(body: ShareQuotationRequest) -> SharedLink:
    token = service.share_quotation(body.quotation_id, get_current_user())
    return SharedLink(token=token, url=get_link_url(token))


@blueprint.post("/share/lookbook")
@require_member
@blueprint.input(ShareLookbookRequest, arg_name="body")
@blueprint.output(SharedLink)
def share_lookbook(body: ShareLookbookRequest) -> SharedLink:
    token = service.share_lookbook(body.product_ids, get_current_user())
    return SharedLink(token=token, url=get_link_url(token))


@blueprint.get("/share/links")
@require_member
@blueprint.input(LookbookLinkQuery, location="query", arg_name="query")
@blueprint.output(LookbookLinkPage)
def list_lookbook_links(query: LookbookLinkQuery) -> LookbookLinkPage:
    user = get_current_user()
    links, next_offset = service.list_lookbook_links(query.owner_id or user.id, query.offset, user)
    return LookbookLinkPage(
        links=[
            LookbookLink(
                token=link.token,
                url=get_link_url(link.token),
                product_ids=[item.product_id for item in link.lookbook_items],
                created_at=link.created_at,
            )
            for link in links
        ],
        next_offset=next_offset,
    )


@blueprint.delete("/share/links/<token>")
@require_member
@blueprint.output({}, status_code=204)
def revoke_link(token: str) -> None:
    service.revoke_link(token, get_current_user())


@blueprint.post("/share/links/<token>/preview")
@require_member
@blueprint.output(PreviewLink)
def create_preview(token: str) -> PreviewLink:
    return PreviewLink(url=create_preview_url(service.get_managed_link(token, get_current_user())))
