from typing import Annotated, Literal
from uuid import UUID

from apiflask.fields import UploadFile
from pydantic import RootModel

from candela.schemas import Reply, Schema, limit_text

MAX_DESCRIPTION_LENGTH = 300

IndexState = Literal["notConfigured", "ready", "indexing", "failed"]


class TextSearch(Schema):
    q: Annotated[str, limit_text(MAX_DESCRIPTION_LENGTH, required=True)]


class ImageSearch(Schema):
    image: UploadFile


class SearchHit(Reply):
    product_id: UUID
    score: float


class SearchHits(RootModel[list[SearchHit]]):
    pass


class SearchIndexStatus(Reply):
    state: IndexState
    progress: float
    photo_count: int
    indexed_count: int
    error: str | None
