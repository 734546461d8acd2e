from uuid import UUID

from apiflask import APIBlueprint, FileSchema
from flask import Response

from candela.auth.guards import get_current_user, require_member
from candela.auth.ownership import get_readable
from candela.boq import models, service
from candela.boq.schemas import BoqScan, BoqScanCreated, BoqUpload
from candela.media.images import MAX_IMAGE_BYTES
from candela.media.service import send_stored_file
from candela.uploads import limit_upload

blueprint = APIBlueprint("boq", __name__)


@blueprint.post("/boq")
@require_member
@limit_upload(service.MAX_PAGE_COUNT * MAX_IMAGE_BYTES)
@blueprint.input(BoqUpload, location="files", arg_name="form")
@blueprint.output(BoqScanCreated, status_code=202)
def create_scan(form: BoqUpload) -> BoqScanCreated:
    scan = service.create_scan(get_current_user(), [page.stream for page in form.pages])
    return BoqScanCreated(id=scan.id)


@blueprint.get("/boq/<uuid:scan_id>")
@require_member
@blueprint.output(BoqScan)
def get_scan(scan_id: UUID) -> BoqScan:
    return BoqScan.model_validate(get_readable(models.BoqScan, scan_id, get_current_user()))


@blueprint.get("/boq/<uuid:scan_id>/pages/<int:page_index>")
@require_member
@blueprint.output(FileSchema(), content_type="image/jpeg")
def get_page(scan_id: UUID, page_index: int) -> Response:
    response = send_stored_file(service.get_page_key(scan_id, page_index, get_current_user()))
    response.headers["Cache-Control"] = "private, no-store"
    return response


@blueprint.post("/boq/<uuid:scan_id>/retry")
@require_member
@blueprint.output(BoqScan)
def retry_scan(scan_id: UUID) -> BoqScan:
    return BoqScan.model_validate(service.retry_scan(scan_id, get_current_user()))


@blueprint.post("/boq/<uuid:scan_id>/imported")
@require_member
@blueprint.output(BoqScan)
def mark_scan_imported(scan_id: UUID) -> BoqScan:
    return BoqScan.model_validate(service.mark_scan_imported(scan_id, get_current_user()))
