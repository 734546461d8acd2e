from apiflask.fields import UploadFile

from candela.schemas import Reply, Schema


class MediaUpload(Schema):
    file: UploadFile


class StoredImage(Reply):
    url: str
    thumbnail_url: str
