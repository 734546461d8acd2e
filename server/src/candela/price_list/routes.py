from uuid import UUID

from apiflask import APIBlueprint

from candela.auth.guards import get_current_user, require_admin
from candela.price_list import service
from candela.price_list.schemas import (
    ImportCounts,
    ImportPreview,
    ImportSettings,
    PriceList,
    PriceListForm,
)
from candela.price_list.sheets import MAX_FILE_BYTES
from candela.uploads import limit_upload

blueprint = APIBlueprint("price_list", __name__)


@blueprint.post("/admin/price-lists")
@require_admin
@limit_upload(MAX_FILE_BYTES)
@blueprint.input(PriceListForm, location="files", arg_name="form")
@blueprint.output(PriceList, status_code=201)
def upload_price_list(form: PriceListForm) -> PriceList:
    return service.store_upload(form.file.stream.read(), get_current_user())


@blueprint.post("/admin/price-lists/<uuid:upload_id>/preview")
@require_admin
@blueprint.input(ImportSettings, arg_name="settings")
@blueprint.output(ImportPreview)
def preview_price_list(upload_id: UUID, settings: ImportSettings) -> ImportPreview:
    return service.preview_upload(upload_id, settings, get_current_user())


@blueprint.post("/admin/price-lists/<uuid:upload_id>/import")
@require_admin
@blueprint.input(ImportSettings, arg_name="settings")
@blueprint.output(ImportCounts)
def import_price_list(upload_id: UUID, settings: ImportSettings) -> ImportCounts:
    return service.import_upload(upload_id, settings, get_current_user())
