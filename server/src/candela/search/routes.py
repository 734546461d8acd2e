from apiflask import APIBlueprint

from candela.auth.guards import require_admin, require_member
from candela.media.images import MAX_IMAGE_BYTES
from candela.search.describe.service import get_describe_index
from candela.search.hits import Hit
from candela.search.index.jobs import get_index_status, start_reindex
from candela.search.schemas import (
    ImageSearch,
    SearchHit,
    SearchHits,
    SearchIndexStatus,
    TextSearch,
)
from candela.uploads import limit_upload

blueprint = APIBlueprint("search", __name__)


def _build_reply(hits: list[Hit]) -> SearchHits:
    return SearchHits(
        [SearchHit(product_id=hit.product_id, score=round(hit.score, 3)) for hit in hits]
    )


@blueprint.post("/search/text")
@require_member
@blueprint.input(TextSearch, arg_name="body")
@blueprint.output(SearchHits)
def search_text(body: TextSearch) -> SearchHits:
    return _build_reply(get_describe_index().search(body.q))


@blueprint.post("/search/image")
@require_member
@limit_upload(MAX_IMAGE_BYTES)
@blueprint.input(ImageSearch, location="files", arg_name="form")
@blueprint.output(SearchHits)
def search_image(form: ImageSearch) -> SearchHits:
    # Deferred, because OpenCV and ONNX Runtime are slow to import.
    from candela.search.index.lookup import search_photo

    return _build_reply(search_photo(form.image.stream))


@blueprint.post("/admin/reindex")
@require_admin
@blueprint.output(SearchIndexStatus, status_code=202)
def reindex_catalog() -> SearchIndexStatus:
    start_reindex()
    return get_index_status()


@blueprint.get("/admin/reindex")
@require_admin
@blueprint.output(SearchIndexStatus)
def get_reindex_status() -> SearchIndexStatus:
    return get_index_status()
