import re

from apiflask import APIBlueprint, FileSchema
from flask import Response

from candela.auth.guards import require_admin
from candela.errors import NotFoundError
from candela.media import service
from candela.media.images import MAX_IMAGE_BYTES
from candela.media.schemas import MediaUpload, StoredImage
from candela.uploads import limit_upload

blueprint = APIBlueprint("media", __name__)

MEDIA_PATH_PATTERN = re.compile(r"[\w-]{1,64}/[\w-]{1,64}\.\w{1,8}", re.ASCII)


@blueprint.post("/media")
@require_admin
@limit_upload(MAX_IMAGE_BYTES)
@blueprint.input(MediaUpload, location="files", arg_name="form")
@blueprint.output(StoredImage, status_code=201)
def upload_image(form: MediaUpload) -> StoredImage:
    url = service.store_image(form.file.stream)
    return StoredImage(url=url, thumbnail_url=service.get_variant_url(url, "thumbnail"))


@blueprint.get("/media/<directory>/<name>")
@blueprint.output(FileSchema(), content_type="*/*")
def get_media(directory: str, name: str) -> Response:
    path = f"{directory}/{name}"
    if not MEDIA_PATH_PATTERN.fullmatch(path):
        raise NotFoundError()
    response = service.send_stored_file(service.get_storage_key(path))
    response.headers["Cache-Control"] = "public, max-age=31536000, immutable"
    response.headers["X-Robots-Tag"] = "noindex"
    return response
